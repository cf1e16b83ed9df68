import { pitchHz } from '../../../../test/audio/hear.js';
import { centsBetween, peak } from '../../../../test/audio/measure.js';
import { playNote } from '../../../../test/audio/playVoice.js';
import { fundamental } from '../../../../test/audio/spectrum.js';
import { overTime, spread } from '../../../../test/audio/voltages.js';
import { noteToHertz } from '../../../utils/notes.js';

const OSC2_ALONE = { osc1Level: 0, osc2Level: 1 };

/** How far A3 sounds from 220 Hz. */
const centsOff = (template) => centsBetween(pitchHz(playNote(template, { seconds: 0.5 })), 220);

describe.each([44100, 48000])('at %i Hz', (rate) => {
  test.each([24, 45, 69, 91, 108])('note %i is within a cent', (note) => {
    const { hz } = fundamental(playNote({}, { note, rate }), rate, noteToHertz(note));
    expect(centsBetween(hz, noteToHertz(note))).toBeCloseTo(0, 0);
  });
});

test.each([
  [{ osc1Octave: 32 }, -2400],
  [{ osc1Octave: 16 }, -1200],
  [{ osc1Octave: 4 }, 1200],
  [{ masterTune: -37 }, -37],
  [{ ...OSC2_ALONE, osc2Octave: 16 }, -1200],
  [{ ...OSC2_ALONE, osc2Octave: 2 }, 2400],
  [{ ...OSC2_ALONE, osc2Pitch: 7, masterTune: 10 }, 710],
])('%j moves the pitch by %i cents', (set, cents) => {
  expect(centsOff({ set })).toBeCloseTo(cents, 0);
});

test('envelope 1 leaves the note in tune at its top', () => {
  expect(centsOff({ set: { pitchEnvDepth: 5 } })).toBeCloseTo(0, 0);
});

test.each([
  ['pitchModIn', 'pitchEnvDepth'],
  ['modulationIn', 'pitchLfoDepth'],
])('5 V at %s bends the pitch by %s', (jack, depth) => {
  const cents = centsOff({ set: { wheel: 5, [depth]: 1.5 }, cables: [['wheelOut', jack]] });
  expect(cents).toBeCloseTo(1800, 0);
});

test('pitch is in proportion to the voltage at the key input', () => {
  const sound = playNote({ set: { wheel: 3 }, cables: [['wheelOut', 'bothPitchIn']] });
  expect(pitchHz(sound)).toBeCloseTo(3 * 130.81, 1);
});

test('a negative key voltage counts as 0.03 V', () => {
  const patch = { set: { wheel: -5, osc2Octave: 2 }, cables: [['wheelOut', 'bothPitchIn']] };
  expect(pitchHz(playNote(patch, { jack: 'osc2Out' }))).toBeCloseTo(0.03 * 4 * 130.81, 1);
});

test('oscillator 2’s key input leaves oscillator 1 on the key', () => {
  const patch = { set: { wheel: 3 }, cables: [['wheelOut', 'osc2PitchIn']] };
  expect(pitchHz(playNote(patch, { jack: 'osc2Out' }))).toBeCloseTo(3 * 130.81, 1);
  expect(pitchHz(playNote(patch, { jack: 'osc1Out' }))).toBeCloseTo(220, 1);
});

describe('drift', () => {
  const centsOverTime = (jack) =>
    overTime(
      playNote({ set: { drift: 1 } }, { seconds: 6, jack }),
      (run) => centsBetween(pitchHz(run), 220),
      4096,
      16384
    );

  test('wanders, but by no more than 8 cents', () => {
    const cents = centsOverTime('osc1Out');
    expect(spread(cents)).toBeGreaterThan(4);
    expect(peak(cents)).toBeLessThan(8);
  });

  test('takes each oscillator its own way', () => {
    const second = centsOverTime('osc2Out');
    expect(peak(centsOverTime('osc1Out').map((cents, at) => cents - second[at]))).toBeGreaterThan(
      3
    );
  });
});
