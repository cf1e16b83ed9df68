import range from 'lodash/range.js';
import { hangCable, pointAlong } from './cableCurve.js';

const PANEL = { width: 500, height: 400 };

const middleOf = (from, to, color) => pointAlong(hangCable(PANEL, from, to, color), 0.5);

test('a cable sags below its ends', () => {
  expect(middleOf({ x: 100, y: 50 }, { x: 150, y: 50 }).y).toBeGreaterThan(70);
});

test('a longer cable sags further', () => {
  const from = { x: 100, y: 50 };

  expect(middleOf(from, { x: 400, y: 50 }).y).toBeGreaterThan(middleOf(from, { x: 150, y: 50 }).y);
});

test('cables of two colours between like points hang apart', () => {
  const ends = [
    { x: 100, y: 50 },
    { x: 300, y: 50 },
  ];

  expect(middleOf(...ends, 3).y - middleOf(...ends, 0).y).toBeGreaterThan(4);
});

test('a cable straight down bows toward the middle of the panel', () => {
  expect(middleOf({ x: 480, y: 50 }, { x: 480, y: 300 }).x).toBeLessThan(455);
});

test('a cable stays above the bottom edge', () => {
  const curve = hangCable(PANEL, { x: 20, y: 380 }, { x: 480, y: 310 }, 5);

  const depths = range(0, 1, 0.01).map((share) => pointAlong(curve, share).y);

  expect(Math.max(...depths)).toBeLessThan(PANEL.height);
});
