import { BlockRamp } from './BlockRamp.js';

function fourFrameRamp(from, to, options) {
  const ramp = new BlockRamp(4, { seconds: 1, ...options });
  ramp.moveTo(from);
  ramp.jumpToTarget();
  ramp.moveTo(to);
  return ramp;
}

const next = (ramp, frames) => [...ramp.render(frames).slice(0, frames)];

test('moves in a straight line across blocks, and then stays', () => {
  const ramp = fourFrameRamp(0, 8);
  expect([...next(ramp, 3), ...next(ramp, 2), ...next(ramp, 3)]).toEqual([2, 4, 6, 8, 8, 8, 8, 8]);
});

test('moves by equal ratios when logarithmic', () => {
  const ramp = fourFrameRamp(1, 16, { isLogarithmic: true });
  expect(next(ramp, 4).map(Math.round)).toEqual([2, 4, 8, 16]);
});

test('can jump to its target on the way', () => {
  const ramp = fourFrameRamp(0, 8);
  ramp.render(1);
  ramp.jumpToTarget();
  expect(next(ramp, 2)).toEqual([8, 8]);
});
