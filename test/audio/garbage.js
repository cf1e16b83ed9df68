import { execFileSync } from 'node:child_process';

/** What the engine allocates, as countGarbage.js reports it from a process of its own. */
export function measureGarbage() {
  // Compiling on the main thread makes the count the same however busy the computer is.
  const args = ['--no-concurrent-recompilation', 'test/audio/countGarbage.js'];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}
