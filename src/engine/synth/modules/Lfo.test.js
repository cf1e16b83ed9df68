import mean from 'lodash/mean.js';
import { peak, RATE } from '../../../../test/audio/measure.js';
import { createVoice, playNote } from '../../../../test/audio/playVoice.js';
import { firingTimes, spread } from '../../../../test/audio/voltages.js';

const wave = (template) => playNote(template, { jack: 'lfoWaveOut' });
const PULSE = { jack: 'lfoPulseOut' };

function cycleSeconds(record) {
  const [, second, third] = firingTimes(record(1.2, PULSE));
  return third - second;
}

test('its wave swings 2.5 V either way', () => {
  expect(peak(wave({}))).toBeCloseTo(2.5);
  expect(spread(wave({}))).toBeCloseTo(5);
});

test.each([2, 20])('runs at %i Hz', (lfoRate) => {
  expect(cycleSeconds(createVoice({ set: { lfoRate } }).record)).toBeCloseTo(1 / lfoRate, 4);
});

describe.each([
  [0, 1 / 91],
  [0.3, 0.3],
  [1, 90 / 91],
])('at shape %f', (lfoShape, share) => {
  test('the wave rises for that share of each cycle', () => {
    const volts = wave({ set: { lfoShape } });
    expect(mean(volts.map((value, at) => (value > volts[at - 1] ? 1 : 0)))).toBeCloseTo(share, 3);
  });

  test('the pulse is at 5 V for that share of each cycle', () => {
    expect(mean(playNote({ set: { lfoShape } }, PULSE))).toBeCloseTo(5 * share, 2);
  });
});

test('each volt at the rate input doubles the rate', () => {
  const { record } = createVoice({ set: { wheel: 2 }, cables: [['wheelOut', 'lfoRateIn']] });
  expect(cycleSeconds(record)).toBeCloseTo(1 / 20, 4);
});

describe('the modulation key', () => {
  /** The wave as a second note starts, half way through a cycle. */
  function voltsAtSecondNote({ modKey, isLegato }) {
    const { voice, record } = createVoice({ modKey });
    voice.noteOn(60, 1);
    record(0.1);
    if (!isLegato) voice.noteOff();
    voice.noteOn(62, 1);
    return record(0.01, { jack: 'lfoWaveOut' })[0];
  }

  test('restarts the wave from its top on a new phrase', () => {
    expect(voltsAtSecondNote({ modKey: true, isLegato: false })).toBeCloseTo(2.5);
  });

  test('leaves the wave alone on a legato note', () => {
    expect(voltsAtSecondNote({ modKey: true, isLegato: true })).toBeCloseTo(-2.5);
  });

  test('does nothing while it is off', () => {
    expect(voltsAtSecondNote({ modKey: false, isLegato: false })).toBeCloseTo(-2.5);
  });
});

describe('tempo sync', () => {
  test.each([
    ['1/4', 120, 0.5],
    ['1/8.', 100, 0.45],
    ['1/16T', 200, 0.05],
  ])('makes a cycle of %s at %i BPM last %f s', (lfoSync, tempo, seconds) => {
    const { voice, record } = createVoice({ lfoSync });
    voice.setTempo(tempo);
    expect(cycleSeconds(record)).toBeCloseTo(seconds, 4);
  });

  test('starts each cycle on the transport’s beat', () => {
    const { voice, record } = createVoice({ lfoSync: '1/4' });
    voice.fallInWith({ beats: 6.75 });
    expect(firingTimes(record(0.3, PULSE))[0]).toBeCloseTo(0.125, 4);
  });

  test('gives way to the modulation key', () => {
    const { voice, record } = createVoice({ lfoSync: '1/4', modKey: true });
    voice.noteOn(60, 1);
    voice.fallInWith({ beats: 6.75 });
    expect(firingTimes(record(0.6, PULSE))[1]).toBeCloseTo(0.5, 4);
  });

  test.each([
    ['returns to the beat at a step', true, 5],
    ['stays off the beat between steps', false, 0],
  ])('%s after a voltage at the rate jack', (_, isOnStep, pulseVolts) => {
    const { voice, record } = createVoice({ lfoSync: '1/4', cables: [['seq1Out', 'lfoRateIn']] });
    for (const volts of [1, 0]) {
      voice.setSequencerVolts(0, volts);
      record(0.01);
    }
    voice.fallInWith({ beats: 0.75, isOnStep });
    expect(record(0.01, PULSE)[0]).toBe(pulseVolts);
  });

  test('does not fire twice when the transport rounds the beat down', () => {
    const { voice, record } = createVoice({ lfoSync: '1/4' });
    record(2 / RATE);
    voice.fallInWith({ beats: 1e-9 });
    expect(peak(record(0.1, PULSE))).toBe(0);
  });
});
