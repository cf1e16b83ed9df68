import { safeFileName } from './fileNames.js';

test.each([
  ['Night drive (take 2)', 'Night drive (take 2).wav'],
  ['夜のドライブ 🎹', '夜のドライブ 🎹.wav'],
  ['AC/DC: "live"?', 'AC DC live.wav'],
  ['100% [mix] #1', '100 mix 1.wav'],
  ['../../up', 'up.wav'],
  ['tab\tand\0nul', 'tab and nul.wav'],
  ['song\u202eexe', 'song exe.wav'],
  ['Wait...', 'Wait.wav'],
  ['???', 'Untitled.wav'],
])('%j is saved as %j', (name, fileName) => {
  expect(safeFileName(name, 'wav')).toBe(fileName);
});
