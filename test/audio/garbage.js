import { execFileSync } from 'node:child_process';

const FLAGS = [
  '--expose-gc',
  // Megabytes, so that no collection falls within the count.
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  // Compiling on the main thread makes the count the same however busy the computer is.
  '--no-concurrent-recompilation',
  // Node 20 has no such middle compiler, and in Node 24 it boxes the numbers of Math.min.
  '--no-maglev',
];

/**
 * The bytes that the audio thread allocates in `seconds` of a song, after `leadInSeconds` of it.
 * Jest's sandbox changes what is allocated, so they are counted in a process of their own.
 */
export function measureGarbage(project, { leadInSeconds, seconds }) {
  const input = JSON.stringify({ project, leadInSeconds, seconds });
  return JSON.parse(
    execFileSync(process.execPath, [...FLAGS, 'test/audio/countGarbage.js'], { input })
  );
}
