import { createInsert, difference, gainDbAt, noise, play } from '../../../test/audio/effects.js';
import { peakDb } from '../../../test/audio/measure.js';

test.each([-15, 15])('Low at %d dB changes the bass by that much', (low) => {
  expect(gainDbAt(createInsert('equalizer', { low, high: 0 }), 40)).toBeCloseTo(low, 0);
});

test.each([-15, 15])('High at %d dB changes the treble by that much', (high) => {
  expect(gainDbAt(createInsert('equalizer', { low: 0, high }), 14000)).toBeCloseTo(high, 0);
});

test('leaves the middle alone', () => {
  expect(gainDbAt(createInsert('equalizer', { low: 15, high: 15 }), 870)).toBeCloseTo(0, 0);
});

test('changes nothing with both knobs at 0 dB', () => {
  const input = noise(0.1, 0.5);
  const { left } = play(createInsert('equalizer', { low: 0, high: 0 }), input);
  expect(peakDb(difference(left, input))).toBeLessThan(-120);
});
