import { cablePairs, patchedProgram } from '../../test/patchedProgram.js';
import { plugCable, removeCable } from './cables.js';

const THREE_CABLES = [
  ['pinkOut', 'audioIn'],
  ['wheelOut', 'gainIn'],
  ['lfoPulseOut', 'triggerIn'],
];

const colorsOf = ({ cables }) => cables.map(({ color }) => color);

test('an output feeds several inputs', () => {
  const program = patchedProgram([['pinkOut', 'audioIn']]);

  plugCable(program, { id: 'new', fromJack: 'pinkOut', toJack: 'gainIn' });

  expect(program.cables).toHaveLength(2);
});

test('a new cable replaces the one in its input', () => {
  const program = patchedProgram([['pinkOut', 'audioIn']]);

  plugCable(program, { id: 'new', fromJack: 'whiteOut', toJack: 'audioIn' });

  expect(cablePairs(program)).toEqual([['whiteOut', 'audioIn']]);
});

test('patching the same two jacks again changes nothing', () => {
  const program = patchedProgram([['pinkOut', 'audioIn']]);
  const { cables } = program;

  plugCable(program, { id: 'new', fromJack: 'pinkOut', toJack: 'audioIn' });

  expect(program.cables).toBe(cables);
});

test('cables keep their colours when another is removed', () => {
  const program = patchedProgram(THREE_CABLES);

  removeCable(program, program.cables[1].id);

  expect(colorsOf(program)).toEqual([0, 2]);
});

test('a new cable takes the colour that is used least', () => {
  const program = patchedProgram(THREE_CABLES);
  removeCable(program, program.cables[1].id);

  plugCable(program, { id: 'new', fromJack: 'env1Out', toJack: 'lfoRateIn' });

  expect(colorsOf(program)).toEqual([0, 2, 1]);
});
