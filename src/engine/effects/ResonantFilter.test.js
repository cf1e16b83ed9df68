import { createInsert, gainDbAt } from '../../../test/audio/effects.js';

test.each([
  ['lowpass', 100, 0],
  ['lowpass', 800, -3],
  ['lowpass', 3200, -24.3],
  ['highpass', 200, -24],
  ['highpass', 800, -3],
  ['highpass', 6400, 0],
  ['bandpass', 100, -15],
  ['bandpass', 800, 0],
  ['bandpass', 6400, -15.5],
])('a %s filter at 800 Hz changes %d Hz by %d dB', (type, hz, expectedDb) => {
  const insert = createInsert(type, { cutoff: 800, resonance: 0 });
  expect(gainDbAt(insert, hz)).toBeCloseTo(expectedDb, 0);
});

describe.each(['lowpass', 'highpass', 'bandpass'])('%s', (type) => {
  test.each([44100, 48000])('resonates at its cutoff at %d Hz', (rate) => {
    const insert = createInsert(type, { cutoff: 2000, resonance: 1 }, rate);
    expect(gainDbAt(insert, 2000, { rate })).toBeGreaterThan(12);
  });
});
