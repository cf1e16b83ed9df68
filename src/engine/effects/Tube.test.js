import mean from 'lodash/mean.js';
import { createInsert, play } from '../../../test/audio/effects.js';
import { between, levelAtDb, peakDb, RATE, sine } from '../../../test/audio/measure.js';
import { worstAlias } from '../../../test/audio/spectrum.js';

const driven = (values, hz = 500) =>
  between(play(createInsert('tube', values), sine(hz, 0.6, 0.35)).left, 0.2, 0.6);

function harmonicDb(harmonic, values) {
  const output = driven(values);
  return levelAtDb(output, 500 * harmonic) - levelAtDb(output, 500);
}

test('adds an even harmonic, as only a lopsided curve can', () => {
  expect(harmonicDb(2, {})).toBeGreaterThan(-25);
});

test('adds higher harmonics as the drive rises', () => {
  expect(harmonicDb(7, { drive: 1 })).toBeGreaterThan(harmonicDb(7, { drive: 0.2 }) + 30);
});

test('keeps a note at the same height at any drive', () => {
  expect(Math.abs(peakDb(driven({ drive: 1 })) - peakDb(driven({ drive: 0 })))).toBeLessThan(1);
});

test('follows its level', () => {
  expect(peakDb(driven({ level: 1 })) - peakDb(driven({ level: 0.5 }))).toBeCloseTo(6, 1);
});

test('leaves no constant offset', () => {
  expect(mean(driven({}))).toBeCloseTo(0, 4);
});

test.each([
  [2093, 0.6, -110],
  [1046.5, 1, -80],
])('keeps the aliases of %d Hz at a drive of %d below %d dB', (hz, drive, limitDb) => {
  expect(worstAlias(driven({ drive }, hz), RATE, hz).db).toBeLessThan(limitDb);
});
