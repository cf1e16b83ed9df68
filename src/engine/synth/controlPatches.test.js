import range from 'lodash/range.js';
import { pitchHz } from '../../../test/audio/hear.js';
import {
  between,
  centsBetween,
  onsets,
  peak,
  peakDb,
  RATE,
  sine,
} from '../../../test/audio/measure.js';
import { createVoice, playNote } from '../../../test/audio/playVoice.js';
import { overTime, spread } from '../../../test/audio/voltages.js';

const BLIP = { env2Sustain: 0, env2Decay: 0.05 };
const CLOCK = ['lfoPulseOut', 'holdClockIn'];

// The hold follows its input while the clock is high, so steps need the narrowest pulse.
const NARROW_CLOCK = { lfoShape: 0 };

const centsOverTime = (sound, frames) =>
  overTime(sound, (run) => centsBetween(pitchHz(run), 880), frames);

describe('random filter', () => {
  const sound = playNote(
    {
      set: {
        ...NARROW_CLOCK,
        osc1Level: 0,
        lowpassPeak: 1,
        lowpassCutoff: 1500,
        lowpassEnvDepth: 3,
      },
      cables: [['pinkOut', 'holdSignalIn'], CLOCK, ['holdOut', 'lowpassCutoffIn']],
      lfoSync: '1/16',
    },
    { seconds: 2 }
  );
  const centsByStep = range(0.25, 2, 0.125).map((start) =>
    centsOverTime(between(sound, start + 0.02, start + 0.12), 2048)
  );

  test('holds its resonance through each 125 ms step', () => {
    expect(peak(centsByStep.map(spread))).toBeLessThan(1);
  });

  test('jumps at every step', () => {
    const jumps = centsByStep.slice(1).map(([cents], at) => Math.abs(cents - centsByStep[at][0]));
    expect(Math.min(...jumps)).toBeGreaterThan(10);
  });
});

describe('delayed vibrato', () => {
  const CABLES = [
    ['lfoWaveOut', 'modAmpIn'],
    ['modAmpOut', 'modulationIn'],
  ];
  const play = (set, cables) =>
    playNote({ set: { pitchLfoDepth: 0.1, ...set }, cables }, { note: 81 });
  const depthCents = (sound) => spread(centsOverTime(sound, 512));

  test('has none until envelope 1’s delay is over', () => {
    const sound = play({ env1Delay: 0.5 }, CABLES);
    expect(depthCents(between(sound, 0.05, 0.5))).toBeLessThan(1);
    expect(depthCents(between(sound, 0.55, 1))).toBeGreaterThan(100);
  });

  test('can have its depth set by the wheel', () => {
    const depthAt = (wheel) =>
      depthCents(between(play({ wheel }, [...CABLES, ['wheelOut', 'modAmpControlIn']]), 0.1, 1));
    expect(depthAt(0)).toBeLessThan(1);
    expect(depthAt(2.5) / depthAt(5)).toBeCloseTo(0.5, 1);
  });
});

test('a repeater synced to eighths attacks 32 times in 8 s with no key down', () => {
  const { record } = createVoice({
    set: BLIP,
    cables: [['lfoPulseOut', 'triggerIn']],
    lfoSync: '1/8',
  });
  expect(onsets(record(8))).toHaveLength(32);
});

describe('drone', () => {
  const levelDb = (wheel) =>
    peakDb(createVoice({ set: { wheel }, cables: [['wheelOut', 'gainIn']] }).record(0.3));

  test('sounds with no key', () => {
    expect(levelDb(5)).toBeGreaterThan(-12);
  });

  test('is silent at the wheel’s centre', () => {
    expect(levelDb(0)).toBeLessThan(-120);
  });
});

describe('drum follower', () => {
  const CABLES = [
    ['drumsOut', 'processorIn'],
    ['processorTriggerOut', 'triggerIn'],
  ];

  test('attacks once for each drum hit', () => {
    const kick = sine(70, 0.5, 0.6).map((sample, frame) => sample * Math.exp(-frame / 4000));
    const drums = range(4).flatMap(() => [...kick]);
    const sound = createVoice({ set: BLIP, cables: CABLES }).record(2, { drums });
    const seconds = onsets(sound).map((frame) => frame / RATE);
    expect(seconds).toEqual([0, 0.5, 1, 1.5].map((hit) => expect.closeTo(hit, 1)));
  });

  test.each([65, 330, 2000])('plays a tone of %i Hz back within 30 cents', (hz) => {
    const { record } = createVoice({ cables: [...CABLES, ['processorPitchOut', 'bothPitchIn']] });
    const sound = record(0.6, { drums: sine(hz, 0.6, 0.5) });
    expect(Math.abs(centsBetween(pitchHz(sound), hz))).toBeLessThan(30);
  });
});

describe('staircase', () => {
  const { voice, record } = createVoice({
    set: { ...NARROW_CLOCK, lfoRate: 10, env1Attack: 3, pitchLfoDepth: 1 },
    cables: [['env1Out', 'holdSignalIn'], CLOCK, ['holdOut', 'modulationIn']],
    modKey: true,
  });
  const [first, second] = range(2).map(() => {
    voice.noteOn(81, 1);
    const steps = range(5).map(() => centsOverTime(between(record(0.1), 0.02, 0.09), 1024));
    voice.noteOff();
    record(0.437);
    return steps;
  });

  test('is level within each step', () => {
    expect(peak(first.map(spread))).toBeLessThan(1);
  });

  test('rises from step to step', () => {
    const rises = first.slice(1).map(([cents], at) => cents - first[at][0]);
    expect(Math.min(...rises)).toBeGreaterThan(80);
  });

  test('is the same on every note', () => {
    expect(peak(second.map(([cents], at) => cents - first[at][0]))).toBeLessThan(1);
  });
});
