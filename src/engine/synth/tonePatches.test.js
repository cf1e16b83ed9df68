import range from 'lodash/range.js';
import { pitchHz } from '../../../test/audio/hear.js';
import {
  between,
  centroidHz,
  centsBetween,
  levelAtDb,
  peak,
  peakDb,
  rmsDb,
} from '../../../test/audio/measure.js';
import { createVoice, playNote } from '../../../test/audio/playVoice.js';
import { overTime, spread } from '../../../test/audio/voltages.js';

const SINGING = { osc1Level: 0, lowpassPeak: 1 };

/** The times at which a series of levels, `hopSeconds` apart, dips `depthDb` under its top. */
function dipTimes(levelsDb, hopSeconds, depthDb) {
  const isLow = (at) => levelsDb[at] < Math.max(...levelsDb) - depthDb;
  const starts = range(1, levelsDb.length).filter((at) => isLow(at) && !isLow(at - 1));
  return starts.map((at) => at * hopSeconds);
}

describe('plucked bass', () => {
  const FILTER = { lowpassCutoff: 300, lowpassEnvDepth: 3 };

  test('beats at 0.45 Hz', () => {
    const set = { ...FILTER, osc2Level: 1, osc2Pitch: 0.07 };
    const sound = playNote({ set }, { note: 45, seconds: 4 });
    const levels = overTime(sound, (run) => levelAtDb(run, 110), 4096, 882);
    const [first, second] = dipTimes(levels, 0.02, 15);
    expect(1 / (second - first)).toBeCloseTo(0.446, 2);
  });

  test.each([0.2, 0.6, 1])('sustains at the knob’s cutoff with sustain at %f', (env2Sustain) => {
    const whistleHz = (set) =>
      pitchHz(playNote({ set: { ...FILTER, ...SINGING, ...set } }, { seconds: 1.4 }));
    expect(whistleHz({ env2Sustain })).toBeCloseTo(whistleHz({ lowpassEnvDepth: 0 }), 0);
  });
});

describe('pulse-width strings', () => {
  const set = { osc1Wave: 'pulse', osc1PulseWidth: 30, lfoRate: 1 };
  const sound = playNote(
    { set, cables: [['lfoWaveOut', 'pulseWidthIn']] },
    { note: 69, seconds: 3 }
  );

  test('lose their second harmonic once in each LFO cycle', () => {
    const levels = overTime(sound, (run) => levelAtDb(run, 880), 1024, 441);
    const wholeSeconds = dipTimes(levels, 0.01, 20).map(Math.floor);
    expect(wholeSeconds).toEqual([0, 1, 2]);
  });

  test('hold their pitch', () => {
    expect(peak(overTime(sound, (run) => centsBetween(pitchHz(run), 440), 8192))).toBeLessThan(3);
  });
});

describe('feedback growl', () => {
  const set = {
    highpassCutoff: 200,
    highpassPeak: 0.6,
    lowpassCutoff: 900,
    lowpassPeak: 0.6,
    volume: 1,
  };
  const growl = playNote({ set, cables: [['phonesOut', 'audioIn']] }, { note: 45 });

  test('changes a harmonic by over 6 dB', () => {
    const plain = playNote({ set }, { note: 45 });
    const changes = range(110, 1200, 110).map((hz) => levelAtDb(growl, hz) - levelAtDb(plain, hz));
    expect(peak(changes)).toBeGreaterThan(6);
  });

  test('stays under full scale', () => {
    expect(peak(growl)).toBeLessThan(1);
  });
});

describe('filter kick', () => {
  const set = {
    ...SINGING,
    lowpassCutoff: 55,
    lowpassEnvDepth: 2,
    env2Attack: 0.0005,
    env2Sustain: 0,
  };

  function playHits(filterCircuit, count) {
    const { voice, record } = createVoice({ set: { ...set, filterCircuit } });
    record(0.5);
    return range(count).map(() => {
      voice.noteOn(60, 1);
      const hit = record(0.25);
      voice.noteOff();
      record(0.25);
      return hit;
    });
  }

  test.each(['early', 'late'])('sounds within 5 ms of its first note (%s circuit)', (circuit) => {
    const [hit] = playHits(circuit, 1);
    expect(peakDb(between(hit, 0, 0.005))).toBeGreaterThan(-20);
  });

  test.each(['early', 'late'])('plays ten hits within 1.5 dB (%s circuit)', (circuit) => {
    expect(spread(playHits(circuit, 10).map(rmsDb))).toBeLessThan(1.5);
  });
});

describe('hats', () => {
  const set = { osc1Wave: 'noise', highpassCutoff: 7000 };

  test('are centred above 6 kHz', () => {
    expect(centroidHz(playNote({ set }))).toBeGreaterThan(6000);
  });

  test('are over in under 0.3 s when closed', () => {
    const closed = playNote({ set: { ...set, env2Sustain: 0, env2Decay: 0.1 } });
    expect(peakDb(closed)).toBeGreaterThan(-20);
    expect(peakDb(between(closed, 0.25, 1))).toBeLessThan(-80);
  });
});

describe('snare', () => {
  const sound = playNote({
    set: { osc1Wave: 'triangle', pitchEnvDepth: 1, env1Attack: 0.3 },
    cables: [
      ['whiteOut', 'audioIn'],
      ['env1InvertedOut', 'pitchModIn'],
    ],
  });

  test('has a tone that falls and settles on the note', () => {
    expect(pitchHz(between(sound, 0, 0.05))).toBeGreaterThan(300);
    expect(pitchHz(between(sound, 0.6, 1))).toBeCloseTo(220, 0);
  });

  test('has noise around the tone', () => {
    expect(centroidHz(sound)).toBeGreaterThan(3000);
  });
});

test('bass boost lifts the fundamental by 6 dB and leaves harmonic 8', () => {
  // At full level the filter's diodes would squash the resonance.
  const play = (set) => playNote({ set: { osc1Level: 0.3, ...set } }, { note: 33 });
  const [plain, boosted] = [play({}), play({ highpassCutoff: 55, highpassPeak: 0.5 })];
  const liftDb = (hz) => levelAtDb(boosted, hz) - levelAtDb(plain, hz);
  expect(liftDb(55)).toBeGreaterThan(6);
  expect(Math.abs(liftDb(440))).toBeLessThan(1);
});

test('a ring bell has the sum and difference tones, 20 dB over the two that make them', () => {
  const sound = playNote({ set: { osc1Level: 0, osc2Level: 1, osc2Wave: 'ring', osc2Pitch: 6 } });
  const levelsAt = (...tones) => tones.map((hz) => levelAtDb(sound, hz));
  const marginDb = Math.min(...levelsAt(91.1, 531.1)) - Math.max(...levelsAt(220, 311.1));
  expect(marginDb).toBeGreaterThan(20);
});

describe('filter tracking', () => {
  const set = { ...SINGING, lowpassCutoff: 500, lowpassEnvDepth: 3 };
  const whistles = (cables) =>
    [48, 60, 72].map((note) => pitchHz(playNote({ set, cables }, { note })));

  test('raises the whistle with the key', () => {
    const [low, middle, high] = whistles([['keyPitchOut', 'lowpassCutoffIn']]);
    expect(middle / low).toBeGreaterThan(1.4);
    expect(high / middle).toBeGreaterThan(2.1);
  });

  test('ignores the key without the cable', () => {
    expect(spread(whistles([]))).toBeLessThan(0.01);
  });
});
