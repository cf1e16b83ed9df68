// A slack cable hangs in nearly a parabola, which is a quadratic Bézier curve: { from, pull, to }.
import range from 'lodash/range.js';
import { distanceBetween, socketAt } from './jackLayout.js';

const LEAST_SLACK = 16;
const SHORT_CABLE_SLACK = 40;
const SLACK_PER_POINT = 0.26;
const SLACK_PER_COLOR = 4;
const SLACK_ADJUSTMENTS = [0, 15, -15, 30, -30, 45, 60, 75, 90, -45, -60, -75, -90, -105];
const SIDEWAYS_BOW = 64;
const FLOOR_MARGIN = 3;
const SAMPLE_SPACING = 4;

/** The curve between two points. */
export function hangCable(layout, from, to, extraSlack = 0) {
  const usualSlack = SHORT_CABLE_SLACK + SLACK_PER_POINT * distanceBetween(from, to);
  const slack = Math.max(LEAST_SLACK, usualSlack + extraSlack);
  const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };

  // A cable straight down would hide every jack between its ends, so it bows inward.
  const bow = Math.max(0, SIDEWAYS_BOW - Math.abs(from.x - to.x));
  const x = middle.x + (middle.x < layout.width / 2 ? bow : -bow);

  // Pulled exactly this far down, the curve just touches the floor.
  const floor = Math.max(layout.height - FLOOR_MARGIN, from.y, to.y);
  const lowestPull = floor + Math.sqrt((floor - from.y) * (floor - to.y));
  return { from, pull: { x, y: Math.min(middle.y + slack, lowestPull) }, to };
}

/** The point that is `share` of the way along a curve. */
export function pointAlong({ from, pull, to }, share) {
  const rest = 1 - share;
  const on = (axis) =>
    rest ** 2 * from[axis] + 2 * rest * share * pull[axis] + share ** 2 * to[axis];
  return { x: on('x'), y: on('y') };
}

/**
 * The curve of a plugged cable. Each colour has its own length, so neighbours hang apart. It is let
 * out or taken up until its middle, where a finger goes to hold it, is clear of the sockets.
 */
export function curveOf(layout, { fromJack, toJack, color = 0 }) {
  const [from, to] = [layout.jacks[fromJack], layout.jacks[toJack]];
  const curves = SLACK_ADJUSTMENTS.map((slack) =>
    hangCable(layout, from, to, slack + SLACK_PER_COLOR * color)
  );
  return curves.find((curve) => !socketAt(layout, pointAlong(curve, 0.5))) ?? curves[0];
}

export function distanceToCurve(curve, point) {
  const longest = distanceBetween(curve.from, curve.pull) + distanceBetween(curve.pull, curve.to);
  const shares = range(0, 1, SAMPLE_SPACING / longest);
  return Math.min(...shares.map((share) => distanceBetween(pointAlong(curve, share), point)));
}
