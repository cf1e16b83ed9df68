import mean from 'lodash/mean.js';
import { between, centroidHz, decibels, RATE, rms, rmsDb } from '../../../../test/audio/measure.js';
import { playNote } from '../../../../test/audio/playVoice.js';
import { spread, valueAt } from '../../../../test/audio/voltages.js';

const osc1 = (set, cables) => playNote({ set, cables }, { jack: 'osc1Out' });
const osc2 = (set) => playNote({ set }, { jack: 'osc2Out' });
const highShare = (volts) => mean(volts.map((value) => (value > 0 ? 1 : 0)));

/** Exact over whole cycles, where the nearest bin of a spectrum can read a quarter of a dB low. */
function partialVolts(volts, hz) {
  const matchWith = (wave) =>
    mean(volts.map((value, frame) => value * wave((2 * Math.PI * hz * frame) / RATE)));
  return 2 * Math.hypot(matchWith(Math.sin), matchWith(Math.cos));
}

const pulseHarmonic = (width) => (n) =>
  (3.2 * Math.abs(Math.sin(Math.PI * n * width))) / (Math.PI * n);

test.each([
  ['saw', () => osc1({ osc1Wave: 'saw' }), (n) => 1.8 / (Math.PI * n)],
  ['triangle', () => osc1({ osc1Wave: 'triangle' }), (n) => 7.2 / (Math.PI * n) ** 2],
  ['pulse', () => osc1({ osc1Wave: 'pulse', osc1PulseWidth: 30 }), pulseHarmonic(0.3)],
  ['second saw', () => osc2({ osc2Wave: 'saw' }), (n) => 1.8 / (Math.PI * n)],
  ['square', () => osc2({ osc2Wave: 'square' }), pulseHarmonic(0.5)],
  ['narrow pulse', () => osc2({ osc2Wave: 'pulse' }), pulseHarmonic(0.0625)],
])('the %s has the ideal wave’s harmonics up to 15 kHz', (_, play, idealVolts) => {
  const volts = play();
  for (const harmonic of [1, 3, 21, 69]) {
    const db = decibels(partialVolts(between(volts, 0.5, 1), 220 * harmonic));
    expect(db).toBeCloseTo(decibels(idealVolts(harmonic)), 0);
  }
});

test('the saw falls', () => {
  const volts = osc1({});
  expect(valueAt(volts, 0.003)).toBeLessThan(valueAt(volts, 0.002));
});

test('the pulse is silent at no width', () => {
  const volts = osc1({ osc1Wave: 'pulse', osc1PulseWidth: 0 });
  expect(spread(between(volts, 0.1, 1))).toBeLessThan(1e-9);
});

test.each([
  [2, 0.34],
  [-2, 0.66],
])('%i V at the width input makes the pulse %f wide', (wheel, width) => {
  const volts = osc1({ osc1Wave: 'pulse', wheel }, [['wheelOut', 'pulseWidthIn']]);
  expect(highShare(volts)).toBeCloseTo(width, 2);
});

test('the pulse keeps its mean width when noise shakes it', () => {
  const volts = osc1({ osc1Wave: 'pulse', osc1PulseWidth: 25 }, [['whiteOut', 'pulseWidthIn']]);
  expect(mean(volts)).toBeCloseTo(-0.4, 1);
});

test('the ring is high where oscillator 1’s pulse and the square differ, whatever wave 1 plays', () => {
  const volts = osc2({ osc2Wave: 'ring', osc1Wave: 'triangle', osc1PulseWidth: 20 });
  const pulse = osc1({ osc1Wave: 'pulse', osc1PulseWidth: 20 });
  const square = osc2({ osc2Wave: 'square' });
  const differAt = (frame) => pulse[frame] * square[frame] < 0;
  const agreeing = volts.filter((value, frame) => (differAt(frame) ? value > 0 : value < 0));
  expect(agreeing.length / volts.length).toBeGreaterThan(0.99);
});

test('the noise wave is bright, and as high as the saw', () => {
  const volts = osc1({ osc1Wave: 'noise' });
  expect(centroidHz(volts)).toBeGreaterThan(10000);
  expect(rms(volts)).toBeCloseTo(rms(osc1({})), 1);
});

test('a level knob scales its oscillator', () => {
  // Low levels, because the filters' diodes squash a full one.
  const levelDb = (osc1Level) => rmsDb(playNote({ set: { osc1Level } }));
  expect(levelDb(0.05) - levelDb(0.1)).toBeCloseTo(-6, 1);
});

test('the ring sounds while both oscillators are at the same pitch', () => {
  const set = { osc1Level: 0, osc2Level: 1, osc2Wave: 'ring' };
  expect(rmsDb(playNote({ set }, { seconds: 0.5 }).slice(-4410))).toBeGreaterThan(-20);
});
