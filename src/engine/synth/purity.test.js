import { worstAliasDb } from '../../../test/audio/purity.js';

// From C3 to C8, closest together at the top, where false tones are worst.
const NOTES = [48, 72, 91, 100, 106, 107, 108];

test.each([
  ['saw', -95, {}],
  ['square', -95, { osc1Wave: 'pulse' }],
  ['triangle', -95, { osc1Wave: 'triangle' }],
  ['narrow pulse', -89, { osc1Level: 0, osc2Level: 1, osc2Wave: 'pulse' }],
  ['ring', -95, { osc1Level: 0, osc2Level: 1, osc2Wave: 'ring', osc1PulseWidth: 20 }],
  ['pair of saws', -95, { osc2Level: 1 }],
  ['saw through the late filters', -95, { filterCircuit: 'late' }],
  ['saw into a resonant low-pass', -89, { lowpassCutoff: 1200, lowpassPeak: 0.7 }],
  ['saw into a bright resonant low-pass', -89, { lowpassCutoff: 5000, lowpassPeak: 0.7 }],
])('the %s has no false tone above %i dB', (_, limitDb, set) => {
  expect(worstAliasDb(set, NOTES)).toBeLessThan(limitDb);
});

test('the saw is as pure at 48 kHz', () => {
  expect(worstAliasDb({}, NOTES, 48000)).toBeLessThan(-95);
});
