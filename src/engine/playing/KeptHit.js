import { KEEPS_BOX } from '../dsp/boxed.js';

// About 3 s: the longest capture, played a fifth down.
const MOST_FRAMES = 2 ** 17;

/**
 * What a drum part's sample came to when it was last transposed. A drum repeats, and playing it
 * from here takes a twentieth of the time. Each method takes the SampleReader that is asking.
 */
export class KeptHit {
  samples = new Float32Array(2 * MOST_FRAMES);
  frames = 0;
  pcm = null;
  speed = KEEPS_BOX;

  suits({ pcm, speed }) {
    return pcm === this.pcm && speed === this.speed;
  }

  makeRoomFor(reader) {
    if (!this.suits(reader)) this.frames = 0;
    this.pcm = reader.pcm;
    this.speed = reader.speed;
  }

  has(reader, frames) {
    return this.suits(reader) && reader.framesRead + frames <= this.frames;
  }

  keep(reader, left, right, frames) {
    if (!this.suits(reader) || reader.framesRead > this.frames) return;
    const { samples } = this;
    const count = Math.min(frames, MOST_FRAMES - reader.framesRead);
    for (let frame = 0, at = 2 * reader.framesRead; frame < count; frame++, at += 2) {
      samples[at] = left[frame];
      samples[at + 1] = right[frame];
    }
    this.frames = reader.framesRead + count;
  }

  recall(reader, left, right, frames) {
    const { samples } = this;
    for (let frame = 0, at = 2 * reader.framesRead; frame < frames; frame++, at += 2) {
      left[frame] = samples[at];
      right[frame] = samples[at + 1];
    }
  }
}
