import mean from 'lodash/mean.js';
import { between, decibels, levelAtDb, peakDb, rms } from '../../../../test/audio/measure.js';
import { createVoice, playNote } from '../../../../test/audio/playVoice.js';
import { valueAt } from '../../../../test/audio/voltages.js';

const drone = (wheel) =>
  createVoice({ set: { wheel }, cables: [['wheelOut', 'gainIn']] }).record(1);

test('the Init sound peaks near -9 dBFS', () => {
  expect(Math.abs(peakDb(playNote({}, { note: 60 })) + 9)).toBeLessThan(1);
});

test('gain is nearly in proportion to what the control has over 0.5 V', () => {
  expect(rms(drone(2.75)) / rms(drone(5))).toBeCloseTo(0.5, 1);
});

test('a negative control shuts it', () => {
  expect(peakDb(drone(-5))).toBeLessThan(-120);
});

test('it adds 2.6 % of second harmonic at 0.2 V peak to peak', () => {
  // At this level the triangle's fundamental reaches the transistor at that voltage.
  const sound = playNote({ set: { osc1Wave: 'triangle', osc1Level: 0.95 } });
  const secondDb = levelAtDb(sound, 440) - levelAtDb(sound, 220);
  expect(Math.abs(secondDb - decibels(0.026))).toBeLessThan(2.5);
});

test('a narrow pulse leaves no steady voltage at the output', () => {
  const sound = playNote({ set: { osc1Wave: 'pulse', osc1PulseWidth: 10 } }, { seconds: 1.5 });
  expect(Math.abs(mean(between(sound, 0.5, 1.5)))).toBeLessThan(1e-5);
});

test('the volume knob scales the output', () => {
  expect(rms(playNote({ set: { volume: 0.2 } })) / rms(playNote({}))).toBeCloseTo(0.25, 3);
});

test('the phones output is the signal output times -5.74', () => {
  const voltsAt = (jack) => valueAt(playNote({}, { jack }), 0.501);
  expect(voltsAt('phonesOut') / voltsAt('signalOut')).toBeCloseTo(-5.74, 1);
});
