import times from 'lodash/times.js';
import { createEditStore } from './editStore.js';

function createCounter() {
  const store = createEditStore({ count: 0 });
  const { edit, undo, redo } = store.getState();
  const addOne = (drag) => edit((draft) => draft.count++, drag);
  return { edit, undo, redo, addOne, count: () => store.getState().present.count };
}

test('one drag is one undo step', () => {
  const { addOne, undo, count } = createCounter();
  const drag = {};
  times(5, () => addOne(drag));

  undo();

  expect(count()).toBe(0);
});

test('two drags at once are two undo steps', () => {
  const { addOne, undo, count } = createCounter();
  const drags = [{}, {}];
  times(5, () => drags.forEach((drag) => addOne(drag)));

  times(2, undo);

  expect(count()).toBe(0);
});

test('an edit that changes nothing is no step', () => {
  const { addOne, edit, undo, count } = createCounter();
  addOne();
  edit((draft) => (draft.count = 1));

  undo();

  expect(count()).toBe(0);
});

test('the last 100 steps are kept', () => {
  const { addOne, undo, count } = createCounter();
  times(105, () => addOne());

  times(105, undo);

  expect(count()).toBe(5);
});

test('an edit after an undo leaves nothing to redo', () => {
  const { addOne, edit, undo, redo, count } = createCounter();
  addOne();
  undo();
  edit((draft) => (draft.count = 7));

  redo();

  expect(count()).toBe(7);
});

test('a drag that goes on after an undo can be undone again', () => {
  const { addOne, undo, count } = createCounter();
  const drag = {};
  addOne(drag);
  undo();
  addOne(drag);

  undo();

  expect(count()).toBe(0);
});
