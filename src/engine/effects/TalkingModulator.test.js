import { createInsert, gainDbAt } from '../../../test/audio/effects.js';

/** How far `hz` stands above the frequencies 15 % to either side of it. */
function prominenceDb(values, hz) {
  const insert = createInsert('talkingModulator', values);
  return gainDbAt(insert, hz) - Math.max(gainDbAt(insert, hz / 1.15), gainDbAt(insert, hz * 1.15));
}

test.each([
  ['a', 750, 1200, 0],
  ['e', 450, 1900, 1],
  ['i', 290, 2250, 2],
  ['o', 470, 820, 3],
  ['u', 320, 700, 4],
])('"%s" has peaks at %d and %d Hz', (_, firstHz, secondHz, vowel) => {
  expect(prominenceDb({ vowel }, firstHz)).toBeGreaterThan(2);
  expect(prominenceDb({ vowel }, secondHz)).toBeGreaterThan(2);
});

test('the peaks glide from one vowel to the next', () => {
  expect(prominenceDb({ vowel: 0.5 }, 1510)).toBeGreaterThan(2);
});

test('a shift of 12 semitones moves the peaks up an octave', () => {
  expect(prominenceDb({ vowel: 0, shift: 12 }, 1500)).toBeGreaterThan(2);
});
