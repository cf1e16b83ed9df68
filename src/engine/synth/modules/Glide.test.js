import { createVoice, playNote } from '../../../../test/audio/playVoice.js';
import { valueAt } from '../../../../test/audio/voltages.js';

const PITCH = { jack: 'keyPitchOut' };

function stepFromC3ToC4(glide) {
  const { voice, record } = createVoice({ set: { glide } });
  voice.noteOn(48, 1);
  record(0.1);
  voice.noteOn(60, 1);
  return record(1, PITCH);
}

test('with no glide the key voltage doubles for an octave at once', () => {
  expect(stepFromC3ToC4(0)[0]).toBeCloseTo(2, 6);
});

test('the key voltage comes within 1 % of the new note in the glide time, along an RC curve', () => {
  const volts = stepFromC3ToC4(0.4);
  expect(valueAt(volts, 0.2)).toBeCloseTo(1.9, 3);
  expect(valueAt(volts, 0.4)).toBeCloseTo(1.99, 3);
});

test('the first note does not glide', () => {
  expect(playNote({ set: { glide: 5 } }, { note: 72, ...PITCH })[0]).toBeCloseTo(4, 6);
});
