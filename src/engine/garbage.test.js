import { execFileSync } from 'node:child_process';

// The smallest thing that V8 allocates.
const BOXED_NUMBER_BYTES = 16;

let garbage;
beforeAll(() => {
  // Compiling on the main thread makes the count the same however busy the computer is.
  const args = ['--no-concurrent-recompilation', 'test/audio/countGarbage.js'];
  garbage = JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
});

test('a busy song allocates nothing from block to block', () => {
  expect(garbage.bytesPerBlock).toBeLessThan(BOXED_NUMBER_BYTES);
});

test('plugging in a pattern’s cables allocates nothing', () => {
  expect(garbage.bytesPerCableChange).toBeLessThan(BOXED_NUMBER_BYTES);
});
