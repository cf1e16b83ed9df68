import { between, centsBetween, peak, peakDb, sine } from '../../../../test/audio/measure.js';
import { createVoice, playNote } from '../../../../test/audio/playVoice.js';
import { firingTimes, valueAt } from '../../../../test/audio/voltages.js';

const DRUM_VOLTS = 2.5;

/** What comes out of `jack` while a sine of `volts` goes in for 0.5 s, and nothing for 0.5 s more. */
function fedTone(jack, { hz = 500, volts = 1, ...set }) {
  const { record } = createVoice({ set, cables: [['drumsOut', 'processorIn']] });
  const during = record(0.5, { jack, drums: sine(hz, 0.5, volts / DRUM_VOLTS) });
  return { during, settled: between(during, 0.3, 0.5), after: record(0.5, { jack }) };
}

test('the gain knob is in decibels', () => {
  const { settled } = fedTone('processorAmpOut', { volts: 0.1, processorGain: 20 });
  expect(peak(settled)).toBeCloseTo(1, 2);
});

test('the amplifier saturates at its rails', () => {
  expect(peak(fedTone('processorAmpOut', { processorGain: 50 }).settled)).toBeCloseTo(13);
});

test.each([
  ['passes what lies between its cuts', {}, -0.2],
  ['is 6 dB down at its low cut', { processorLowCut: 500 }, -6.1],
  ['is 6 dB down at its high cut', { processorHighCut: 500 }, -6.1],
  ['is 25 dB down two octaves under its low cut', { processorLowCut: 2000 }, -24.8],
  ['is 25 dB down two octaves over its high cut', { processorHighCut: 125 }, -24.7],
])('the band filter %s', (_, set, levelDb) => {
  expect(peakDb(fedTone('processorBandOut', set).settled)).toBeCloseTo(levelDb, 0);
});

test('the envelope is about twice the sound’s peak, and falls when it stops', () => {
  const { settled, after } = fedTone('processorEnvelopeOut', {});
  expect(settled.at(-1)).toBeCloseTo(2, 0);
  expect(valueAt(after, 0.15)).toBeLessThan(0.02);
});

test('the trigger fires once for a low note just over the threshold', () => {
  const { during } = fedTone('processorTriggerOut', { hz: 55, volts: 1.1 });
  expect(firingTimes(during)).toHaveLength(1);
});

test('the trigger rests while the sound is under the threshold', () => {
  expect(firingTimes(fedTone('processorTriggerOut', { processorThreshold: 3 }).during)).toEqual([]);
});

test('the pitch output keeps its voltage after the sound stops', () => {
  const { after } = fedTone('processorPitchOut', { hz: 440 });
  expect(Math.abs(centsBetween(130.81 * after.at(-1), 440))).toBeLessThan(30);
});

test('the trim knob transposes the pitch output', () => {
  const { settled } = fedTone('processorPitchOut', { hz: 261.63, processorPitchTrim: -12 });
  expect(settled.at(-1)).toBeCloseTo(1, 2);
});

test.each(['saw', 'pulse', 'triangle'])('the pitch output follows a %s', (osc1Wave) => {
  const patch = { set: { osc1Wave, osc1PulseWidth: 20 }, cables: [['osc1Out', 'processorIn']] };
  expect(playNote(patch, { note: 60, jack: 'processorPitchOut' }).at(-1)).toBeCloseTo(2, 2);
});

test('the pitch output follows a saw in the bass', () => {
  const patch = { cables: [['osc1Out', 'processorIn']] };
  expect(playNote(patch, { note: 36, jack: 'processorPitchOut' }).at(-1)).toBeCloseTo(0.5, 2);
});

test('the high cut stays stable at the 8 kHz rate of a telephone headset', () => {
  const patch = { cables: [['whiteOut', 'processorIn']] };
  expect(peak(playNote(patch, { rate: 8000, jack: 'processorBandOut' }))).toBeLessThan(5);
});
