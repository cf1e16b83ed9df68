import { produce } from 'immer';
import { patternOf, writeDrum, writeKnobs, writeNotes } from '../../test/audio/compose.js';
import { blankProject } from '../../test/blankProject.js';
import { editedPattern, selectPattern } from './pattern.js';
import { clearPattern, copyPattern, holdsSomething, pastePattern } from './patternSlots.js';

const RECIPE = { note: 40 };

const BEAT = blankProject((project) => {
  writeNotes(patternOf(project), 'x-');
  writeDrum(patternOf(project), 0, 'x...x', { sampleUri: 'kick' });
  project.recipes.kick = RECIPE;
});

const pastedIntoSlot5 = () =>
  produce(BEAT, (project) => {
    selectPattern(project, 5, 'five');
    pastePattern(project, copyPattern(BEAT));
  });

test.each([
  ['a note', true, (pattern) => writeNotes(pattern, 'x')],
  ['a drum step', true, (pattern) => writeDrum(pattern, 0, 'x')],
  ['a row of voltages', true, (pattern) => writeKnobs(pattern, 'cv:gainIn', [0, 1])],
  ['only a kit', false, (pattern) => writeDrum(pattern, 0, '')],
])('a pattern with %s holds something: %s', (_, expected, write) => {
  const project = blankProject((draft) => write(patternOf(draft)));

  expect(holdsSomething(editedPattern(project))).toBe(expected);
});

test('a paste brings the channels and the drum parts', () => {
  const { channels, parts } = editedPattern(BEAT);

  expect(pastedIntoSlot5().patterns[4]).toMatchObject({ channels, parts });
});

test('a slot keeps its own identity through a paste', () => {
  expect(pastedIntoSlot5().patterns[4]).toMatchObject({ id: 'five', index: 5, name: 'Pattern 5' });
});

test('editing a pasted pattern leaves its source alone', () => {
  const edited = produce(pastedIntoSlot5(), (project) => writeNotes(editedPattern(project), '..'));

  expect(edited.patterns[0]).toBe(editedPattern(BEAT));
});

test('a paste brings back a recipe that was dropped after the copy', () => {
  const project = blankProject((draft) => pastePattern(draft, copyPattern(BEAT)));

  expect(project.recipes).toEqual({ kick: RECIPE });
});

test('a cleared pattern holds nothing', () => {
  expect(holdsSomething(editedPattern(produce(BEAT, clearPattern)))).toBe(false);
});

test('a cleared pattern keeps its kit', () => {
  expect(editedPattern(produce(BEAT, clearPattern)).parts[0].sampleUri).toBe('kick');
});
