import { patchedProgram, patternSending } from '../../../test/patchedProgram.js';
import { allCables, awaitedKnobs, cableInto } from './wiring.js';

const TO_CUTOFF = [['holdOut', 'lowpassCutoffIn']];

test('a cable waits for its depth knob while that is at zero', () => {
  expect(awaitedKnobs(patchedProgram(TO_CUTOFF), null)).toEqual(['lowpassEnvDepth']);
});

test('a depth knob at zero with no cable is not awaited', () => {
  expect(awaitedKnobs(patchedProgram(), null)).toEqual([]);
});

test('one of the three LFO depth knobs is enough for a cable into All mod', () => {
  const program = patchedProgram([['holdOut', 'modulationIn']], { pitchLfoDepth: 1 });

  expect(awaitedKnobs(program, null)).toEqual([]);
});

test('a depth knob that the sequencer turns is not awaited', () => {
  const pattern = patternSending('param:lowpassEnvDepth');

  expect(awaitedKnobs(patchedProgram(TO_CUTOFF), pattern)).toEqual([]);
});

test('a cable of the sequencer waits for its depth knob too', () => {
  expect(awaitedKnobs(patchedProgram(), patternSending('cv:pitchModIn'))).toEqual([
    'pitchEnvDepth',
  ]);
});

test('the sequencer takes an input from the cable that is in it', () => {
  const cables = allCables(patchedProgram(TO_CUTOFF), patternSending('cv:lowpassCutoffIn'));

  expect(cableInto(cables, 'lowpassCutoffIn').fromJack).toBe('seq2Out');
});
