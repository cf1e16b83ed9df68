import { BUSY_SONG } from '../../test/audio/busySong.js';
import { EVERY_KNOB_SONG } from '../../test/audio/everyKnobSong.js';
import { measureGarbage } from '../../test/audio/garbage.js';

test('a busy song allocates nothing', () => {
  expect(measureGarbage(BUSY_SONG, { leadInSeconds: 20, seconds: 10 })).toBe(0);
});

test('sequencing any control or cable allocates nothing', () => {
  expect(measureGarbage(EVERY_KNOB_SONG, { leadInSeconds: 26, seconds: 13 })).toBe(0);
});

test('the count does see what is allocated before the JIT has settled', () => {
  expect(measureGarbage(BUSY_SONG, { leadInSeconds: 1, seconds: 1 })).toBeGreaterThan(0);
});
