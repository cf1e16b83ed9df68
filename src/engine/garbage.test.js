import { measureGarbage } from '../../test/audio/garbage.js';

// The smallest thing that V8 allocates.
const BOXED_NUMBER_BYTES = 16;

let garbage;
beforeAll(() => {
  garbage = measureGarbage();
});

test('a busy song allocates nothing from block to block', () => {
  expect(garbage.bytesPerBlock).toBeLessThan(BOXED_NUMBER_BYTES);
});

test('plugging in a pattern’s cables allocates nothing', () => {
  expect(garbage.bytesPerCableChange).toBeLessThan(BOXED_NUMBER_BYTES);
});
