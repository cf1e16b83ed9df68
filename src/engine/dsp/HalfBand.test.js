import { levelAtDb, RATE, sine } from '../../../test/audio/measure.js';
import { HalfBand } from './HalfBand.js';

const SECONDS = 0.2;

function downsampled(hz) {
  const output = new Float64Array(SECONDS * RATE);
  new HalfBand().downsample(sine(hz, SECONDS, 1, 2 * RATE), output, output.length);
  return output;
}

test('going down keeps the top of the audible range', () => {
  expect(levelAtDb(downsampled(20000), 20000)).toBeCloseTo(0, 0);
});

test.each([26200, 30000, 43000])('going down does not fold %i Hz back', (hz) => {
  expect(levelAtDb(downsampled(hz), RATE - hz)).toBeLessThan(-99);
});

test('going up adds no mirror image', () => {
  const doubled = new Float64Array(2 * SECONDS * RATE);
  new HalfBand().upsample(sine(10000, SECONDS), doubled, SECONDS * RATE);
  expect(levelAtDb(doubled, 10000, 2 * RATE)).toBeCloseTo(0, 0);
  expect(levelAtDb(doubled, RATE - 10000, 2 * RATE)).toBeLessThan(-99);
});
