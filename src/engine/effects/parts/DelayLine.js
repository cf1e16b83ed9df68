import { BLOCK_FRAMES } from '../../block.js';

/**
 * Remembers the recent past of one signal. Frames count from the start of the current block, so
 * a negative frame lies in an earlier one. Call `advance` at the end of each block.
 */
export class DelayLine {
  constructor(longestFrames) {
    // A power of two, so that a bit mask wraps a position around the end.
    const size = 2 ** Math.ceil(Math.log2(longestFrames + BLOCK_FRAMES));
    this.samples = new Float32Array(size);
    this.mask = this.samples.length - 1;
    this.blockStart = 0;
  }

  /** Wipes nothing, which would stall the audio: all before position 0 simply reads as silence. */
  reset() {
    this.blockStart = 0;
  }

  /**
   * A reset that does wipe, for the reverbs' short lines. Their loops can then index `samples`
   * themselves and skip the check in `read`, which makes a reverb about a quarter faster.
   */
  wipe() {
    this.samples.fill(0, 0, this.blockStart);
    this.reset();
  }

  write(frame, sample) {
    this.samples[(this.blockStart + frame) & this.mask] = sample;
  }

  read(frame) {
    const position = this.blockStart + frame;
    return position < 0 ? 0 : this.samples[position & this.mask];
  }

  /** The signal `delayFrames` before `frame`, where the delay need not be whole. */
  readBetween(frame, delayFrames) {
    const wholeFrames = delayFrames | 0;
    const newer = this.read(frame - wholeFrames);
    const older = this.read(frame - wholeFrames - 1);
    return newer + (older - newer) * (delayFrames - wholeFrames);
  }

  advance(frames) {
    const size = this.mask + 1;
    this.blockStart += frames;
    // Stepping back one lap keeps the position small, and still a full lap above 0.
    if (this.blockStart >= 2 * size) this.blockStart -= size;
  }
}
