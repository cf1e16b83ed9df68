import range from 'lodash/range.js';
import { RATE } from '../../../../test/audio/measure.js';
import { createVoice } from '../../../../test/audio/playVoice.js';
import { spectrum } from '../../../../test/audio/spectrum.js';
import { FilterSection } from '../modules/FilterSection.js';

const HIGH_WHISTLE = { osc1Level: 0, lowpassPeak: 1, lowpassCutoff: 9000 };

function holdNote(template, note = 48) {
  const rig = createVoice(template);
  rig.voice.noteOn(note, 1);
  rig.record(0.2);
  return rig;
}

function stepsOf({ voice }) {
  const { module } = voice.instrument.rack.slots.find(
    (slot) => slot.module instanceof FilterSection
  );
  return module.filters.board.stepsPerFrame;
}

test.each([
  ['the Init sound', 2, {}],
  ['a resonant bass', 2, { lowpassPeak: 0.7, lowpassCutoff: 4000 }],
  ['a very high note', 4, { osc2Level: 1, osc2Octave: 2, osc2Pitch: 12, masterTune: 100 }],
  ['a high oscillator that is turned down', 2, { osc2Octave: 2, osc2Pitch: 12, masterTune: 100 }],
  ['a high whistle', 8, HIGH_WHISTLE],
])('%s is solved in %i steps a frame', (_, steps, set) => {
  expect(stepsOf(holdNote({ set }, 55))).toBe(steps);
});

test('the steps fall again a second after the cutoff has', () => {
  const rig = holdNote({ set: HIGH_WHISTLE });
  rig.turn('lowpassCutoff', 1000);
  rig.record(1.1);
  expect(stepsOf(rig)).toBe(2);
});

test('a feedback cable keeps the fewest steps, and so its delay', () => {
  expect(stepsOf(holdNote({ set: HIGH_WHISTLE, cables: [['phonesOut', 'audioIn']] }))).toBe(2);
});

test('the steps fall as soon as a feedback cable goes in', () => {
  const rig = holdNote({ set: HIGH_WHISTLE });
  rig.voice.setCables([{ fromJack: 'phonesOut', toJack: 'audioIn' }]);
  rig.record(0.01);
  expect(stepsOf(rig)).toBe(2);
});

test.each([
  ['slow vibrato around a limit', 86, { set: { pitchLfoDepth: 0.15, lfoRate: 0.2 } }],
  ['an LFO that sweeps past a limit', 60, { set: { ...HIGH_WHISTLE, lowpassLfoDepth: 2 } }],
  [
    'an oscillator that sweeps past a limit',
    65,
    {
      set: {
        osc1Wave: 'triangle',
        lowpassPeak: 0.8,
        lowpassCutoff: 3000,
        lowpassEnvDepth: 9.5,
        masterTune: -23,
      },
      cables: [['osc1Out', 'lowpassCutoffIn']],
    },
  ],
])('the steps hold still under %s', (_, note, template) => {
  const rig = holdNote(template, note);
  const steps = range(100).map(() => {
    rig.record(0.04);
    return stepsOf(rig);
  });
  expect(new Set(steps).size).toBe(1);
});

/** The loudest thing under `belowHz` just after `change`, at any of several phases of the wave. */
function blemishDb(set, note, change, belowHz) {
  const levelsDb = range(1, 9).flatMap((frames) => {
    const rig = holdNote({ set }, note);
    const before = rig.record(0.3 + frames / RATE).slice(-1024);
    change(rig);
    const samples = [...before, ...rig.record(0.05)];
    return range(0, samples.length - 1024, 256).map((start) => {
      const { db, binHz } = spectrum(samples.slice(start, start + 1024), RATE);
      return Math.max(...db.slice(3, belowHz / binHz)) - Math.max(...db);
    });
  });
  return Math.max(...levelsDb);
}

describe.each(['early', 'late'])('a change of steps in the %s circuit', (filterCircuit) => {
  test.each([
    [3450, -60],
    [8450, -45],
  ])('leaves a whistle at %i Hz with no thump above %i dB', (lowpassCutoff, limitDb) => {
    const set = { ...HIGH_WHISTLE, filterCircuit, lowpassCutoff };
    const raise = ({ turn }) => turn('lowpassCutoff', lowpassCutoff + 100);
    expect(blemishDb(set, 60, raise, 1500)).toBeLessThan(limitDb);
  });

  test('does not click as a note is bent past a limit', () => {
    const set = { filterCircuit, masterTune: 48 };
    const bend = ({ turn }) => turn('masterTune', 52);
    expect(blemishDb(set, 85, bend, 700)).toBeLessThan(-60);
  });
});
