import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';
import { SEQUENCE_MODES } from '../../constants/studio.js';
import { stepAt } from './stepOrder.js';

const firstSteps = (length, mode, stepCount, seed = 0) =>
  range(length).map((count) => stepAt({ mode, stepCount }, count, seed));

test.each([
  ['forward', [0, 1, 2, 3, 4, 0, 1, 2, 3, 4]],
  ['backward', [4, 3, 2, 1, 0, 4, 3, 2, 1, 0]],
  ['pingPong', [0, 1, 2, 3, 4, 3, 2, 1, 0, 1]],
  ['forwardSkipAlternate', [0, 2, 4, 1, 3, 0, 2, 4, 1, 3]],
  ['oneShot', [0, 1, 2, 3, 4, null, null, null, null, null]],
])('%s plays five steps in its order', (mode, steps) => {
  expect(firstSteps(10, mode, 5)).toEqual(steps);
});

test('skipping through an even count plays only every other step', () => {
  expect(firstSteps(6, 'forwardSkipAlternate', 6)).toEqual([0, 2, 4, 0, 2, 4]);
});

test.each(Object.keys(SEQUENCE_MODES))('%s plays a row of one step', (mode) => {
  expect(firstSteps(1, mode, 1)).toEqual([0]);
});

test('random plays each step about equally often', () => {
  const plays = countBy(firstSteps(5000, 'random', 5));
  expect(Object.keys(plays)).toEqual(['0', '1', '2', '3', '4']);
  expect(Math.min(...Object.values(plays))).toBeGreaterThan(900);
});

test('random rows with different seeds take different orders', () => {
  expect(firstSteps(16, 'random', 16, 1)).not.toEqual(firstSteps(16, 'random', 16, 2));
});
