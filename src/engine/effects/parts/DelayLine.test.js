import { DelayLine } from './DelayLine.js';

/** A line that has been given 1, 2, 3 … `count`. */
function countedTo(count) {
  const line = new DelayLine(100);
  for (let number = 1; number <= count; number++) {
    line.write(0, number);
    line.advance(1);
  }
  return line;
}

test.each([150, 512, 5000])('remembers its whole length after %d frames', (count) => {
  expect(countedTo(count).read(-100)).toBe(count - 99);
});

test('reads between two frames', () => {
  expect(countedTo(10).readBetween(0, 2.25)).toBe(8.75);
});

test('reads silence after a reset', () => {
  const line = countedTo(5000);
  line.reset();
  expect(line.read(-1)).toBe(0);
});
