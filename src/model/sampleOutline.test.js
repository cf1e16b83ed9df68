import { outlineOf } from './sampleOutline.js';

const loudThenHalfAsLoud = () => new Int16Array(44100).fill(-8000).fill(4000, 22050);

test('an outline’s levels are shares of its loudest', () => {
  const { levels } = outlineOf(loudThenHalfAsLoud());
  expect([levels[0], levels.at(-1)]).toEqual([1, 0.5]);
});

test('an outline’s length counts a left and a right sample as one', () => {
  expect(outlineOf(loudThenHalfAsLoud()).seconds).toBe(0.5);
});

test('a sample shorter than the picture still has a level for each column', () => {
  expect(outlineOf(new Int16Array(2)).levels).toEqual(Array(96).fill(0));
});
