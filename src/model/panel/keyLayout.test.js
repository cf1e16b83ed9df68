import { noteName } from '../../utils/notes.js';
import { keyAt, layOutKeys } from './keyLayout.js';

const KEYS = layOutKeys(22);
const middleOf = ({ left, width }) => left + width / 2;

test.each([
  [22, 'C3', 'A4'],
  [26, 'B2', 'C5'],
  [29, 'C3', 'E5'],
])('%i keys run from %s to %s', (count, lowest, highest) => {
  const names = layOutKeys(count).map(({ note }) => noteName(note));

  expect([names.length, names[0], names.at(-1)]).toEqual([count, lowest, highest]);
});

test('the middle of each key plays that key', () => {
  expect(KEYS.map((key) => keyAt(KEYS, middleOf(key), 0.5))).toEqual(KEYS);
});

test('below a black key lies a white one', () => {
  expect(keyAt(KEYS, middleOf(KEYS[1]), 0.9).isBlack).toBe(false);
});

test('a finger that slides off either end keeps the end key', () => {
  expect([keyAt(KEYS, -1, 0.9), keyAt(KEYS, 2, 0.9)]).toEqual([KEYS[0], KEYS.at(-1)]);
});
