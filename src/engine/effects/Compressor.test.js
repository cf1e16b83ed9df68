import { createInsert, gainDbAt, play } from '../../../test/audio/effects.js';
import { between, peakDb, sine } from '../../../test/audio/measure.js';

const gainDb = (values, levelDb) =>
  gainDbAt(createInsert('compressor', values), 1000, { amplitude: 10 ** (levelDb / 20) });

/** How far the start of a sudden loud tone stands above the rest of it. */
function overshootDb(values) {
  const { left } = play(createInsert('compressor', values), sine(1000, 1, 0.5));
  return peakDb(between(left, 0.002, 0.01)) - peakDb(between(left, 0.9, 1));
}

test('turns 12 dB more above the threshold into 3 dB more', () => {
  expect(12 + gainDb({}, -3) - gainDb({}, -15)).toBeCloseTo(3, 1);
});

test('does not compress below the threshold', () => {
  expect(gainDb({}, -30)).toBeCloseTo(gainDb({}, -50), 1);
});

test('lifts quiet sounds more as the sensitivity rises', () => {
  expect(gainDb({ sensitivity: 1 }, -40)).toBeGreaterThan(gainDb({ sensitivity: 0.2 }, -40) + 15);
});

test.each([0, 0.5, 1])('leaves -6 dBFS as it is at a sensitivity of %d', (sensitivity) => {
  expect(gainDb({ sensitivity }, -6)).toBeCloseTo(0, 0);
});

test('catches the start of a note with a fast attack', () => {
  expect(overshootDb({ attack: 0.0001 })).toBeLessThan(0.2);
});

test('lets the start of a note through, by 3.5 dB at most, with a slow attack', () => {
  expect(overshootDb({ attack: 0.1, sensitivity: 1 })).toBeCloseTo(3.5, 0);
});
