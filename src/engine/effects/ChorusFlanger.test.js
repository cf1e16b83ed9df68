import range from 'lodash/range.js';
import { click, createInsert, difference, noise, play } from '../../../test/audio/effects.js';
import { between, onsets, peak, RATE, rmsDb, sine } from '../../../test/audio/measure.js';

function copiesMs(depth) {
  const { left } = play(createInsert('chorusFlanger', { depth }), click(0.1));
  return onsets(left, { quietFrames: 20 })
    .slice(1)
    .map((frame) => Math.round((1000 * frame) / RATE));
}

test('adds one late copy at the chorus end', () => {
  expect(copiesMs(0)).toEqual([20]);
});

test('adds a train of close copies at the flanger end', () => {
  expect(copiesMs(1).slice(0, 4)).toEqual([3, 6, 9, 11]);
});

test('sweeps notches through a steady tone', () => {
  const { left } = play(createInsert('chorusFlanger'), sine(400, 1, 0.3));
  const levels = range(0.05, 0.98, 0.01).map((at) => rmsDb(between(left, at, at + 0.01)));
  expect(Math.max(...levels) - Math.min(...levels)).toBeGreaterThan(15);
});

test('repeats its sweep at the set speed', () => {
  const { left } = play(createInsert('chorusFlanger', { speed: 2 }), sine(400, 1.5, 0.3));
  expect(peak(difference(between(left, 0.5, 1), between(left, 1, 1.5)))).toBeLessThan(1e-4);
});

test('makes a mono sound wide', () => {
  const { left, right } = play(createInsert('chorusFlanger'), noise(0.5, 0.3));
  expect(rmsDb(difference(left, right))).toBeGreaterThan(rmsDb(left) - 3);
});
