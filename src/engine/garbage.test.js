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

// The next two hold the line at what V8 boxes today. docs/performance.md has the profile.
test('a sequencer step allocates under 1.5 KB', () => {
  expect(garbage.bytesPerStep).toBeLessThan(1500);
});

test('a report of position, meter, lights and scope allocates under 300 bytes', () => {
  expect(garbage.bytesPerReport).toBeLessThan(300);
});
