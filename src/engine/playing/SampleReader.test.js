import { SAMPLES } from '../../../test/audio/compose.js';
import { firstDifference } from '../../../test/audio/hear.js';
import { RATE } from '../../../test/audio/measure.js';
import { SampleReader } from './SampleReader.js';

const PIECE_FRAMES = 90;

function hit(reader, { pcm = SAMPLES.tone, speed = 0.75, seconds = 1 } = {}) {
  const [left, right] = [new Float64Array(seconds * RATE), new Float64Array(PIECE_FRAMES)];
  reader.start(pcm, speed);
  for (let done = 0; done < left.length; done += PIECE_FRAMES) {
    reader.read(left.subarray(done), right, PIECE_FRAMES);
  }
  return left;
}

test.each([
  ['the same hit', {}],
  ['the same hit cut short', { seconds: 0.1 }],
  ['a hit at another speed', { speed: 1.5 }],
  ['another sample', { pcm: SAMPLES.tick }],
])('a transposed hit is unchanged by following %s', (_, earlier) => {
  const reader = new SampleReader();
  hit(reader, earlier);

  expect(firstDifference(hit(reader), hit(new SampleReader()))).toBeNull();
});
