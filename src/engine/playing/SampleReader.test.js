import { SAMPLES } from '../../../test/audio/compose.js';
import { firstDifference } from '../../../test/audio/hear.js';
import { RATE } from '../../../test/audio/measure.js';
import { KeptHit } from './KeptHit.js';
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
  const reader = new SampleReader(new KeptHit());
  hit(reader, earlier);

  expect(firstDifference(hit(reader), hit(new SampleReader(new KeptHit())))).toBeNull();
});

test('a hit that fades out under a new one at another speed leaves no trace in its repeat', () => {
  const kept = new KeptHit();
  const [fading, latest] = [new SampleReader(kept), new SampleReader(kept)];
  const block = new Float64Array(PIECE_FRAMES);
  hit(fading, { speed: 1.5, seconds: 0.1 });
  hit(latest);
  fading.read(block, block, PIECE_FRAMES);

  expect(firstDifference(hit(latest), hit(new SampleReader(new KeptHit())))).toBeNull();
});
