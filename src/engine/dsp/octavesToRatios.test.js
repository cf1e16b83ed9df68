import { centsBetween, peak } from '../../../test/audio/measure.js';
import { octavesToRatios } from './octavesToRatios.js';

test('is within a thousandth of a cent across its range', () => {
  const octaves = Float64Array.from({ length: 9999 }, (_, at) => -16 + (32 * at) / 9998);
  const ratios = octaves.slice();
  octavesToRatios(ratios, ratios.length);
  expect(peak(ratios.map((ratio, at) => centsBetween(ratio, 2 ** octaves[at])))).toBeLessThan(1e-3);
});

test('stops at 16 octaves either way', () => {
  const values = [-500, 500];
  octavesToRatios(values, 2);
  expect(values).toEqual([2 ** -16, 2 ** 16]);
});
