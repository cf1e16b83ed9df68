import { INIT_PROGRAM } from './program.js';
import { factsOf, hasUnsavedChanges, userCopyOf } from './userPrograms.js';

const copyNamed = (name, library = []) =>
  userCopyOf(INIT_PROGRAM, { id: 'mine', name, category: 'Bass' }, library);

test('a copy of a template is a user program that says where it came from', () => {
  expect(copyNamed('Mine')).toMatchObject({ isTemplate: false, description: 'Based on Init.' });
});

test('a name that the library has in any letter case is numbered', () => {
  expect(copyNamed('mine', [copyNamed('Mine')]).name).toBe('mine 2');
});

test('a template’s name is numbered too', () => {
  expect(copyNamed('Init').name).toBe('Init 2');
});

test('a program as it was loaded has no unsaved changes', () => {
  expect(hasUnsavedChanges({ ...INIT_PROGRAM, projectId: 'song' }, [])).toBe(false);
});

test('a turned knob is an unsaved change', () => {
  const saved = copyNamed('Mine');
  const turned = { ...saved, params: { ...saved.params, glide: 0.5 } };
  expect(hasUnsavedChanges(turned, [saved])).toBe(true);
});

test('a program whose entry was deleted is unsaved', () => {
  expect(hasUnsavedChanges(copyNamed('Mine'), [])).toBe(true);
});

test('a program’s facts leave out an effect that is bypassed', () => {
  expect(factsOf(copyNamed('Mine'))).toBe('Bass · No cables');
});
