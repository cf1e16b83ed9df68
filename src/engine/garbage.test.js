import { execFileSync } from 'node:child_process';

// The smallest thing that V8 allocates.
const BOXED_NUMBER_BYTES = 16;

test('a busy song allocates nothing from block to block', () => {
  // Compiling on the main thread makes the count the same however busy the computer is.
  const args = ['--no-concurrent-recompilation', 'test/audio/countGarbage.js'];
  const { bytesPerBlock } = JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
  expect(bytesPerBlock).toBeLessThan(BOXED_NUMBER_BYTES);
});
