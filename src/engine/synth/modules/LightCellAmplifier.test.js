import { decibels } from '../../../../test/audio/measure.js';
import { createVoice } from '../../../../test/audio/playVoice.js';
import { valueAt } from '../../../../test/audio/voltages.js';

/** The gain as the control goes from one steady voltage to another. */
function gainAfterStep(fromVolts, toVolts) {
  const cables = [
    ['wheelOut', 'modAmpIn'],
    ['seq1Out', 'modAmpControlIn'],
  ];
  const { voice, record } = createVoice({ set: { wheel: 1 }, cables });
  voice.setSequencerVolts(0, fromVolts);
  record(0.2, { jack: 'modAmpOut' });
  voice.setSequencerVolts(0, toVolts);
  return record(2.5, { jack: 'modAmpOut' });
}

test.each([
  [5, 1],
  [2, 0.4],
  [0, 0],
])('at %i V its gain settles on %f', (volts, gain) => {
  expect(gainAfterStep(3, volts).at(-1)).toBeCloseTo(gain, 9);
});

test('it opens to 63 % in 7 ms', () => {
  expect(valueAt(gainAfterStep(0, 5), 0.007)).toBeCloseTo(0.63, 2);
});

test('it closes by 20 dB in 17 ms, but takes 190 ms for 40 dB', () => {
  const gain = gainAfterStep(5, 0);
  expect(decibels(valueAt(gain, 0.017))).toBeCloseTo(-20, 0);
  expect(decibels(valueAt(gain, 0.19))).toBeCloseTo(-40, 0);
});
