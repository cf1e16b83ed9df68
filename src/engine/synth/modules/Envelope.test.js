import { peak, peakDb } from '../../../../test/audio/measure.js';
import { createVoice, playNote } from '../../../../test/audio/playVoice.js';
import { secondsUntil, valueAt } from '../../../../test/audio/voltages.js';

/** Envelope 1 or 2 in volts, for each stretch of `[isKeyDown, seconds]` in turn. */
function envelope(number, set, ...stretches) {
  const { voice, record } = createVoice({ set });
  const sustainVolts = 4.9 * (set.env2Sustain ?? 1);
  return stretches.map(([isKeyDown, seconds]) => {
    if (isKeyDown) voice.noteOn(60, 1);
    else voice.noteOff();
    if (number === 1) return record(seconds, { jack: 'env1Out' });
    return record(seconds, { jack: 'env2InvertedOut' }).map((volts) => sustainVolts - volts);
  });
}

const down = (seconds) => [true, seconds];
const up = (seconds) => [false, seconds];

describe('envelope 1', () => {
  test('waits for its delay', () => {
    const [held] = envelope(1, { env1Delay: 0.25 }, down(0.5));
    expect(secondsUntil(held, (volts) => volts > 0)).toBeCloseTo(0.25, 3);
  });

  test('rises to within 1 % of 5 V in its attack time, along an RC curve', () => {
    const [held] = envelope(1, { env1Attack: 0.2 }, down(0.5));
    expect(valueAt(held, 0.1)).toBeCloseTo(4.5, 2);
    expect(valueAt(held, 0.2)).toBeCloseTo(4.95, 2);
  });

  test('stays up while the key is down', () => {
    const [held] = envelope(1, {}, down(1));
    expect(held.at(-1)).toBe(5);
  });

  test('falls to 1 % in its release time', () => {
    const [, released] = envelope(1, { env1Release: 0.3 }, down(0.1), up(0.5));
    expect(valueAt(released, 0.3)).toBeCloseTo(0.05, 3);
  });

  test('falls from 5 V at its inverted output', () => {
    const volts = playNote({ set: { env1Attack: 0.2 } }, { jack: 'env1InvertedOut' });
    expect(valueAt(volts, 0.1)).toBeCloseTo(0.5, 2);
  });

  test('fires alone from its own trigger input', () => {
    const { voice, record } = createVoice({ cables: [['buttonOut', 'env1TriggerIn']] });
    voice.setButton(true);
    expect(record(0.1, { jack: 'env1Out' }).at(-1)).toBe(5);
    expect(peakDb(record(0.1))).toBeLessThan(-120);
  });
});

describe('envelope 2', () => {
  const PLUCK = { env2Sustain: 0.5, env2Decay: 0.05 };

  test.each([0.0005, 0.02, 0.4])('peaks at 5.2 V after an attack of %f s', (env2Attack) => {
    const [held] = envelope(2, { env2Attack }, down(0.5));
    expect(secondsUntil(held, (volts) => volts > 5.19999)).toBeCloseTo(env2Attack, 4);
  });

  test('comes within 1 % of its sustain level in its decay time', () => {
    const [held] = envelope(2, { env2Sustain: 0.5, env2Decay: 0.3 }, down(0.5));
    expect(valueAt(held, 0.302)).toBeCloseTo(2.45 + 0.01 * (5.2 - 2.45), 3);
  });

  test('falls to 1 % in its release time', () => {
    const [, released] = envelope(2, { env2Release: 0.3 }, down(1), up(0.5));
    expect(valueAt(released, 0.3)).toBeCloseTo(0.049, 3);
  });

  test('releases late by its hold time', () => {
    const [, released] = envelope(2, { env2Hold: 0.2 }, down(1), up(0.5));
    expect(secondsUntil(released, (volts) => volts < 4.89)).toBeCloseTo(0.2, 3);
  });

  test('attacks from where its release had got to', () => {
    const [, released, again] = envelope(
      2,
      { env2Attack: 0.1, env2Release: 1 },
      down(0.2),
      up(0.2),
      down(0.1)
    );
    expect(again[0]).toBeCloseTo(released.at(-1), 2);
  });

  test('does not attack again for a legato note', () => {
    const [, legato] = envelope(2, PLUCK, down(0.3), down(0.1));
    expect(peak(legato)).toBeCloseTo(2.45);
  });

  test('attacks again when the key is lifted and pressed between two blocks', () => {
    const [, , again] = envelope(2, PLUCK, down(0.3), up(0), down(0.1));
    expect(peak(again)).toBeCloseTo(5.2);
  });
});

test('a trigger input fires below about 1.4 V, with hysteresis', () => {
  const { record, turn } = createVoice({ set: { wheel: 5 }, cables: [['wheelOut', 'triggerIn']] });
  const isFiringAt = (volts) => {
    turn('wheel', volts);
    return record(0.1, { jack: 'env1Out' }).at(-1) > 4;
  };
  expect([1.3, 1.1, 1.5, 1.7].map(isFiringAt)).toEqual([false, true, true, false]);
});
