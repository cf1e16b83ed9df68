import { Curve } from './Curve.js';

const square = new Curve((x) => x * x, 2);
const slopeAt = (x) => square.slopes[square.segmentAt(x)];
const valueAt = (x) => square.intercepts[square.segmentAt(x)] + slopeAt(x) * x;

test('gives the value of its function', () => {
  expect(valueAt(-1.2345)).toBeCloseTo(1.2345 ** 2, 6);
});

test('gives the slope of its function', () => {
  expect(slopeAt(0.7)).toBeCloseTo(1.4, 2);
});

test.each([-3, 3])('runs on in a straight line to %d, beyond its reach', (x) => {
  expect(valueAt(x)).toBeCloseTo(8, 2);
});
