import { blankProject } from '../../test/blankProject.js';
import { withBarsSet } from './arrangement.js';

const EMPTY = blankProject().arrangement;

const filledBars = (arrangement) =>
  arrangement.filter(({ patternIndex }) => patternIndex !== null).map(({ bar }) => bar);

test('a pattern goes on both ends and the bars between', () => {
  expect(filledBars(withBarsSet(EMPTY, 2, 4, 7))).toEqual([2, 3, 4]);
});

test('the ends may come in either order', () => {
  expect(filledBars(withBarsSet(EMPTY, 4, 2, 7))).toEqual([2, 3, 4]);
});

test('null erases', () => {
  const song = withBarsSet(EMPTY, 1, 4, 7);

  expect(filledBars(withBarsSet(song, 2, 3, null))).toEqual([1, 4]);
});

test('a run of bars stops at the song limit', () => {
  expect(filledBars(withBarsSet(EMPTY, 255, 260, 7))).toEqual([255, 256]);
});

test('a bar past the limit leaves the very same arrangement', () => {
  expect(withBarsSet(EMPTY, 257, 257, 7)).toBe(EMPTY);
});
