import range from 'lodash/range.js';
import { WIDE_JACK_ROWS } from '../../constants/panels.js';
import { curveOf, hangCable, pointAlong } from './cableCurve.js';
import { layOutJacks, socketAt } from './jackLayout.js';

const PANEL = { width: 500, height: 400 };

const middleOf = (from, to) => pointAlong(hangCable(PANEL, from, to), 0.5);

test('a cable sags below its ends', () => {
  expect(middleOf({ x: 100, y: 50 }, { x: 150, y: 50 }).y).toBeGreaterThan(70);
});

test('a longer cable sags further', () => {
  const from = { x: 100, y: 50 };

  expect(middleOf(from, { x: 400, y: 50 }).y).toBeGreaterThan(middleOf(from, { x: 150, y: 50 }).y);
});

test('the middle of a plugged cable hangs clear of the socket that it would cover', () => {
  const layout = layOutJacks(WIDE_JACK_ROWS, { width: 836, height: 240 });
  const unadjusted = hangCable(layout, layout.jacks.wheelOut, layout.jacks.gainIn);

  const plugged = curveOf(layout, { fromJack: 'wheelOut', toJack: 'gainIn' });

  expect(socketAt(layout, pointAlong(unadjusted, 0.5))).not.toBeNull();
  expect(socketAt(layout, pointAlong(plugged, 0.5))).toBeNull();
});

test('a cable straight down bows toward the middle of the panel', () => {
  expect(middleOf({ x: 480, y: 50 }, { x: 480, y: 300 }).x).toBeLessThan(455);
});

test('a cable stays above the bottom edge', () => {
  const curve = hangCable(PANEL, { x: 20, y: 380 }, { x: 480, y: 310 }, 5);

  const depths = range(0, 1, 0.01).map((share) => pointAlong(curve, share).y);

  expect(Math.max(...depths)).toBeLessThan(PANEL.height);
});
