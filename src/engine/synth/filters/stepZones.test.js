import { between, largestStep, rmsDb } from '../../../../test/audio/measure.js';
import { createVoice } from '../../../../test/audio/playVoice.js';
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

test('the steps fall again once the cutoff has', () => {
  const rig = holdNote({ set: HIGH_WHISTLE });
  rig.turn('lowpassCutoff', 1000);
  rig.record(0.1);
  expect(stepsOf(rig)).toBe(2);
});

test('a feedback cable keeps the fewest steps, and so its delay', () => {
  expect(stepsOf(holdNote({ set: HIGH_WHISTLE, cables: [['phonesOut', 'audioIn']] }))).toBe(2);
});

describe.each(['early', 'late'])('the %s circuit', (filterCircuit) => {
  test.each([
    [3400, 3600],
    [3600, 3400],
    [8400, 8600],
    [8600, 8400],
  ])('whistles on from %i to %i Hz, where the steps change', (fromHz, toHz) => {
    const { record, turn } = holdNote({
      set: { ...HIGH_WHISTLE, filterCircuit, lowpassCutoff: fromHz },
    });
    const steadyDb = rmsDb(record(0.01));
    turn('lowpassCutoff', toHz);
    const levelsDb = Array.from({ length: 50 }, () => rmsDb(record(0.002)));
    expect(Math.min(...levelsDb)).toBeGreaterThan(steadyDb - 1.5);
  });

  test('does not click when a slide to a high note changes the steps', () => {
    const set = { filterCircuit, osc1Wave: 'triangle', lowpassCutoff: 1500, lowpassPeak: 0.5 };
    const { voice, record } = holdNote({ set }, 85);
    voice.noteOn(86, 1);
    const slide = record(0.1);
    expect(largestStep(slide)).toBeLessThan(1.05 * largestStep(between(slide, 0.05, 0.1)));
  });
});
