import { RATE, sine } from '../../../test/audio/measure.js';
import { createMixer, mixDown, rest } from '../../../test/audio/mixing.js';

/** A mixer that has played a tone of -18 dBFS for `seconds`. */
function afterTone(seconds, mix = {}, rate = RATE) {
  const mixer = createMixer(mix, rate);
  mixDown(mixer, { 0: sine(1000, seconds, 10 ** (-18 / 20), rate) });
  return mixer;
}

test('reads 0 VU at -18 dBFS', () => {
  expect(afterTone(1).readMeter().left).toBeCloseTo(1, 2);
});

test.each([44100, 48000])('is 99 %% of the way there after 300 ms at %d Hz', (rate) => {
  expect(afterTone(0.3, {}, rate).readMeter().left).toBeCloseTo(0.99, 2);
});

test('overshoots by little more than 1 %', () => {
  expect(afterTone(0.4).readMeter().left).toBeCloseTo(1.0125, 2);
});

test('follows each side by itself', () => {
  const mixer = afterTone(1, { strips: { 0: { pan: 1 } } });
  expect(mixer.readMeter()).toMatchObject({ left: 0, right: expect.closeTo(1, 2) });
});

test('reads the output, after the master level', () => {
  expect(afterTone(1, { master: { level: 0.5 } }).readMeter().left).toBeCloseTo(0.5, 2);
});

test('falls back to rest in silence', () => {
  const mixer = afterTone(1);
  rest(mixer, 0.4);
  expect(mixer.readMeter()).toEqual({ left: 0, right: 0, isOverloaded: false });
});
