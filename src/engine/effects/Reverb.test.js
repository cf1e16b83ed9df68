import mean from 'lodash/mean.js';
import {
  click,
  createInsert,
  difference,
  noise,
  play,
  silence,
} from '../../../test/audio/effects.js';
import { between, centroidHz, RATE, rms, rmsDb } from '../../../test/audio/measure.js';
import { spectrum } from '../../../test/audio/spectrum.js';
import { createEffectSlot } from '../../model/effectSlot.js';

/** The wet sound that follows a loud click. */
function tailOf(type, values, rate = RATE) {
  const input = click(values.time, rate).map((x) => 10 * x);
  const { left, right } = play(createInsert(type, values, rate), input);
  return { left: difference(left, input), right: difference(right, input) };
}

const midsOf = (samples, rate = RATE) =>
  play(createInsert('bandpass', { cutoff: 600 }, rate), samples).left;

describe.each([
  { type: 'reverb1', times: [1, 3, 10], denseFromSeconds: 0.2 },
  { type: 'reverb2', times: [0.3, 1.2, 3], denseFromSeconds: 0.06 },
])('$type', ({ type, times, denseFromSeconds }) => {
  const [shortTime, time, longTime] = times;
  const tail = tailOf(type, { time });

  test.each([...times.map((seconds) => [seconds, RATE]), [time, 48000]])(
    'falls 60 dB in %d s at %d Hz',
    (seconds, rate) => {
      const mids = midsOf(tailOf(type, { time: seconds }, rate).left, rate);
      const levelAt = (share) =>
        rmsDb(between(mids, share * seconds, (share + 0.2) * seconds, rate));
      const fallDb = 2 * (levelAt(0.2) - levelAt(0.7));
      expect(Math.abs(fallDb - 60)).toBeLessThan(6);
    }
  );

  test(`has echoes as dense as noise after ${denseFromSeconds} s`, () => {
    // In noise, 32 % of the samples exceed the RMS level. Among separate echoes far fewer do.
    const samples = between(tail.left, denseFromSeconds, denseFromSeconds + 0.05);
    const level = rms(samples);
    expect(mean(samples.map((x) => Math.abs(x) > level))).toBeGreaterThan(0.27);
  });

  test('has a tail as flat as noise, with no ringing pitch', () => {
    // By this measure, the geometric over the arithmetic mean of power, noise is 0.56 and a tone 0.
    const { binHz, db } = spectrum(between(tail.left, time / 2, time / 2 + 0.2), RATE);
    const levels = db.slice(300 / binHz, 2500 / binHz);
    const flatness = 10 ** (mean(levels) / 10) / mean(levels.map((level) => 10 ** (level / 10)));
    expect(flatness).toBeGreaterThan(0.45);
  });

  test('gives a mono sound unrelated left and right tails', () => {
    const sum = tail.left.map((x, frame) => x + tail.right[frame]);
    expect(Math.abs(rmsDb(sum) - rmsDb(difference(tail.left, tail.right)))).toBeLessThan(2);
  });

  test('is as loud on the left as on the right', () => {
    expect(rmsDb(tail.left)).toBeCloseTo(rmsDb(tail.right), 0);
  });

  test('grows darker as it dies', () => {
    const brightnessAt = (seconds) => centroidHz(between(tail.left, seconds, seconds + 0.1));
    expect(brightnessAt(time * 0.6)).toBeLessThan(brightnessAt(0.1) / 2);
  });

  test('spreads the same energy over a long tail as over a short one', () => {
    const energyDb = (seconds) =>
      rmsDb(midsOf(tailOf(type, { time: seconds }).left)) + 10 * Math.log10(seconds);
    expect(Math.abs(energyDb(longTime) - energyDb(shortTime))).toBeLessThan(2);
  });

  test('does not swell when its time is turned down under a tail', () => {
    const insert = createInsert(type, { time: longTime });
    play(insert, noise(0.5, 0.3));
    const before = between(play(insert, silence(0.4)).left, 0.35, 0.4);
    insert.setSlot(createEffectSlot(type, { time: shortTime }));
    expect(rms(play(insert, silence(0.05)).left)).toBeLessThan(rms(before));
  });

  test('adds nothing at level 0', () => {
    expect(rms(tailOf(type, { time, level: 0 }).left)).toBe(0);
  });
});
