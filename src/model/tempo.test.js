import { parseTempo } from './tempo.js';

test.each([
  [' 128 ', 128],
  ['128,5', 128.5],
  ['128.5', 128.5],
  ['128 bpm', 128],
  ['128BPM', 128],
  ['128.', 128],
  ['１２８', 128],
])('"%s" is read as %d', (text, tempo) => {
  expect(parseTempo(text)).toEqual({ tempo });
});

test.each([
  ['350', 300],
  ['5', 20],
  ['-128', 20],
])('"%s" is held at %d', (text, tempo) => {
  expect(parseTempo(text)).toEqual({ tempo });
});

test.each(['', 'fast', '12 8', '120-130'])('"%s" is not one number', (text) => {
  expect(parseTempo(text)).toEqual({ problem: 'Type the tempo as one number, from 20 to 300' });
});
