import meanBy from 'lodash/meanBy.js';
import { firstDifference } from '../../../../test/audio/hear.js';
import { peak, RATE, rmsDb } from '../../../../test/audio/measure.js';
import { playNote } from '../../../../test/audio/playVoice.js';
import { spectrum } from '../../../../test/audio/spectrum.js';

function densityDb(jack, aroundHz) {
  const { binHz, db } = spectrum(playNote({}, { jack, seconds: 1.5 }), RATE);
  const band = db.slice((0.8 * aroundHz) / binHz, (1.25 * aroundHz) / binHz);
  return 10 * Math.log10(meanBy(band, (level) => 10 ** (level / 10)));
}

const decibelsPerOctave = (jack) => (densityDb(jack, 8000) - densityDb(jack, 1000)) / 3;

test('white noise is flat', () => {
  expect(decibelsPerOctave('whiteOut')).toBeCloseTo(0, 0);
});

test('pink noise falls by 6 dB an octave', () => {
  expect(decibelsPerOctave('pinkOut')).toBeCloseTo(-6, 0);
});

test.each(['whiteOut', 'pinkOut'])('%s reaches about 2.5 V', (jack) => {
  const volts = peak(playNote({}, { jack }));
  expect(volts).toBeGreaterThan(2);
  expect(volts).toBeLessThan(4);
});

test('voices with different seeds make different noise', () => {
  const noiseFrom = (seed) => playNote({}, { jack: 'whiteOut', seconds: 0.01, seed });
  expect(firstDifference(noiseFrom(1), noiseFrom(2))).toBe(0);
});

test('the circuit hisses faintly with both oscillators off', () => {
  const hissDb = rmsDb(playNote({ set: { osc1Level: 0 } }));
  expect(hissDb).toBeGreaterThan(-130);
  expect(hissDb).toBeLessThan(-110);
});
