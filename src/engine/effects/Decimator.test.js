import { createInsert, noise, play } from '../../../test/audio/effects.js';
import { levelAtDb, sine } from '../../../test/audio/measure.js';

test.each([44100, 48000])('mirrors a tone about its own rate at %d Hz', (rate) => {
  const insert = createInsert('decimator', { rate: 4000, bits: 16 }, rate);
  const { left } = play(insert, sine(1000, 0.2, 1, rate));
  expect(levelAtDb(left, 3000, rate)).toBeGreaterThan(-12);
});

test('rounds to steps of an eighth at 4 bits', () => {
  const { left } = play(createInsert('decimator', { bits: 4 }), noise(0.1, 0.5));
  expect(new Set(left.map(Math.abs))).toEqual(new Set([0, 0.125, 0.25, 0.375, 0.5]));
});
