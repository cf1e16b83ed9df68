import { produce } from 'immer';
import { blankProject } from '../../test/blankProject.js';
import { applyChanges, listChanges } from './changes.js';

const overTheWire = (data) => JSON.parse(JSON.stringify(data));
const project = blankProject((draft) => (draft.recipes['kick.wav'] = { note: 36 }));
const edited = (edit) => produce(project, (draft) => void edit(draft));

test('a knob turn is one change', () => {
  const after = edited((draft) => (draft.program.params.lowpassCutoff = 0.25));

  expect(listChanges(project, after)).toEqual([
    { path: ['program', 'params', 'lowpassCutoff'], value: 0.25 },
  ]);
});

test('an equal copy has no changes', () => {
  expect(listChanges(project, overTheWire(project))).toEqual([]);
});

test.each([
  ['a changed item of a list', (draft) => (draft.arrangement[255].patternIndex = 3)],
  ['a longer list', (draft) => draft.program.cables.push({ fromJack: 'a', toJack: 'b' })],
  ['a shorter list', (draft) => draft.mixer.pop()],
  ['a new key', (draft) => (draft.recipes['snare.wav'] = { note: 60 })],
  ['a removed key', (draft) => delete draft.recipes['kick.wav']],
  ['a part that became null', (draft) => (draft.patterns[0] = null)],
  ['a part that was null', (draft) => (draft.patterns[1] = project.patterns[0])],
])('%s survives the trip as JSON', (_, edit) => {
  const after = edited(edit);

  const changes = overTheWire(listChanges(project, after));

  expect(applyChanges(project, changes)).toStrictEqual(after);
});

test('applying changes keeps the identity of untouched parts', () => {
  const after = applyChanges(project, [{ path: ['mixer', '0', 'level'], value: 0.5 }]);

  expect(after.program).toBe(project.program);
  expect(after.mixer[1]).toBe(project.mixer[1]);
  expect(after.mixer[0]).not.toBe(project.mixer[0]);
});
