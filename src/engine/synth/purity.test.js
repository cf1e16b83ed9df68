import { centroidHz, RATE } from '../../../test/audio/measure.js';
import { playNote } from '../../../test/audio/playVoice.js';
import { worstAliasDb } from '../../../test/audio/purity.js';
import { worstAlias } from '../../../test/audio/spectrum.js';

// From C3 to C8, closest together at the top, where false tones are worst.
const NOTES = [48, 72, 91, 100, 106, 107, 108];

test.each([
  ['saw', {}],
  ['square', { osc1Wave: 'pulse' }],
  ['triangle', { osc1Wave: 'triangle' }],
  ['narrow pulse', { osc1Level: 0, osc2Level: 1, osc2Wave: 'pulse' }],
  ['ring', { osc1Level: 0, osc2Level: 1, osc2Wave: 'ring', osc1PulseWidth: 20 }],
  ['pair of saws', { osc2Level: 1 }],
  ['saw through the late filters', { filterCircuit: 'late' }],
])('the %s has no false tone above -95 dB', (_, set) => {
  expect(worstAliasDb(set, NOTES)).toBeLessThan(-95);
});

describe.each(['early', 'late'])('the %s circuit', (filterCircuit) => {
  test.each([1200, 5000, 12000, 20000])('is pure on a saw, resonant at %i Hz', (lowpassCutoff) => {
    const set = { filterCircuit, lowpassCutoff, lowpassPeak: 0.7 };
    expect(worstAliasDb(set, NOTES)).toBeLessThan(-89);
  });

  test.each([
    ['lowpass', 5000],
    ['lowpass', 9000],
    ['highpass', 5000],
  ])('has a pure whistle from its %s at %i Hz', (filter, cutoffHz) => {
    const set = {
      filterCircuit,
      osc1Level: 0,
      [`${filter}Peak`]: 1,
      [`${filter}Cutoff`]: cutoffHz,
    };
    const whistle = playNote({ set }, { seconds: 0.6 });
    expect(worstAlias(whistle, RATE, centroidHz(whistle)).db).toBeLessThan(-70);
  });
});

test('the saw is as pure at 48 kHz', () => {
  expect(worstAliasDb({}, NOTES, 48000)).toBeLessThan(-95);
});
