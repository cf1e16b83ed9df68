import { SCALES } from '../constants/scales.js';
import { noteName } from '../utils/notes.js';
import { laneAt, padControlsAt, padNotes, setPadTarget } from './pads.js';

const PADS = { xTarget: 'glide', xMin: 0.25, xMax: 0.75, yTarget: 'drift', yMin: 1, yMax: 0 };

test('the lanes of D minor pentatonic are its notes over two octaves', () => {
  const names = padNotes(2, 'minorPentatonic').map(noteName);

  expect(names.join(' ')).toBe('D3 F3 G3 A3 C4 D4 F4 G4 A4 C5 D5');
});

test('all 31 scales span exactly two octaves', () => {
  const spanOf = (notes) => notes.at(-1) - notes[0];

  const spans = Object.keys(SCALES).map((scale) => spanOf(padNotes(11, scale)));

  expect(spans).toEqual(Array(31).fill(24));
});

test('the right edge belongs to the last lane', () => {
  expect(laneAt(1, 11)).toBe(10);
});

test('an axis runs in a straight line from its minimum to its maximum', () => {
  const positions = [0, 0.5, 1].map((x) => padControlsAt(PADS, { x, y: 0 }).glide);

  expect(positions).toEqual([0.25, 0.5, 0.75]);
});

test('a minimum above the maximum turns the axis round', () => {
  expect(padControlsAt(PADS, { x: 0, y: 0.25 }).drift).toBe(0.75);
});

test('a new target starts with its whole range', () => {
  const pads = { ...PADS };

  setPadTarget(pads, 'x', 'wheel');

  expect(pads).toEqual({ ...PADS, xTarget: 'wheel', xMin: 0, xMax: 1 });
});

test.each(['glide', 'drift'])('%s, which an axis has already, changes nothing', (controlId) => {
  const pads = { ...PADS };

  setPadTarget(pads, 'x', controlId);

  expect(pads).toEqual(PADS);
});
