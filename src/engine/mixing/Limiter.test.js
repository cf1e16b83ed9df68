import { difference } from '../../../test/audio/effects.js';
import { levelAtDb, peak, sine } from '../../../test/audio/measure.js';
import { createMixer, mixDown, rest } from '../../../test/audio/mixing.js';

const limited = (amplitude) => mixDown(createMixer(), { 0: sine(223, 0.5, amplitude) }).left;

test.each([1, 4, 1000])('keeps a peak of %d below full scale', (amplitude) => {
  expect(peak(limited(amplitude))).toBeLessThan(1);
});

test('rounds even the first peak rather than cutting it flat', () => {
  const firstRise = limited(4).slice(0, 49);
  expect(Math.min(...difference(firstRise.slice(1), firstRise))).toBeGreaterThan(0);
});

test('keeps a tone that is 12 dB too loud clean', () => {
  const output = limited(4);
  expect(levelAtDb(output, 3 * 223) - levelAtDb(output, 223)).toBeLessThan(-50);
});

test('is exactly transparent again a second after an overload', () => {
  const mixer = createMixer();
  const tone = sine(223, 0.1, 0.7);
  mixDown(mixer, { 0: sine(223, 0.1, 4) });
  rest(mixer, 1);
  expect(peak(difference(mixDown(mixer, { 0: tone }).left, tone))).toBe(0);
});

test.each([
  ['stays off below full scale', 0.99, 0, false],
  ['stays on long enough to be seen', 1.01, 0.4, true],
  ['goes out by itself', 1.01, 0.6, false],
])('the overload light %s', (_, level, secondsLater, isOverloaded) => {
  const mixer = createMixer();
  mixDown(mixer, { 0: Float64Array.of(level) });
  rest(mixer, secondsLater);
  expect(mixer.readMeter().isOverloaded).toBe(isOverloaded);
});
