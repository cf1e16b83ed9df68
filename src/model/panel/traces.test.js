import { envelopeTrace, scopeTrace } from './traces.js';

const SIZE = { width: 100, height: 100 };

const cornersOf = (path) =>
  path
    .slice(1)
    .split('L')
    .map((corner) => corner.split(' ').map(Number));
const heightsOf = (path) => cornersOf(path).map(([, y]) => 100 - y);

test('the scope draws 0 V across its middle', () => {
  expect(scopeTrace({ points: [0, 0], seconds: 1 }, SIZE)).toBe('M0 50L100 50');
});

test('the scope keeps one scale for slow voltages, so that 2 V stands above 1 V', () => {
  const heightAt = (volts) =>
    heightsOf(scopeTrace({ points: [volts, volts], seconds: 2 }, SIZE))[0];

  expect(heightAt(2)).toBeGreaterThan(heightAt(1));
});

test('the synth’s own output fills the scope', () => {
  const [crest] = heightsOf(scopeTrace({ points: [0.2, -0.2], seconds: 0.02 }, SIZE));

  expect(crest).toBeGreaterThan(90);
});

test('a signal of any size stays on the scope', () => {
  const [crest] = heightsOf(scopeTrace({ points: [64, 0], seconds: 2 }, SIZE));

  expect(crest).toBeLessThan(100);
});

test('an envelope rises to the top, rests at its sustain and ends at zero', () => {
  const stages = { attack: 0.2, decay: 0.3, sustain: 0.4, release: 0.5 };

  expect(heightsOf(envelopeTrace(stages, SIZE))).toEqual([0, 0, 100, 40, 40, 0]);
});
