import { BlockRamp } from '../dsp/BlockRamp.js';

/** An early sampler's converter: it takes few samples, and rounds each to few levels. */
export class Decimator {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.memoryFrames = 0;
    this.stepSize = new BlockRamp(sampleRate, { isLogarithmic: true });
    this.samplesPerFrame = 1;
    this.reset();
  }

  tune({ rate, bits }) {
    this.samplesPerFrame = Math.min(1, rate / this.sampleRate);
    this.stepSize.moveTo(2 / 2 ** bits);
  }

  reset() {
    this.stepSize.jumpToTarget();
    this.samplesDue = 1;
    this.heldLeft = 0;
    this.heldRight = 0;
  }

  process(left, right, frames) {
    const stepSizes = this.stepSize.render(frames);
    for (let frame = 0; frame < frames; frame++) {
      if (this.samplesDue >= 1) {
        const stepSize = stepSizes[frame];
        this.heldLeft = Math.round(left[frame] / stepSize) * stepSize;
        this.heldRight = Math.round(right[frame] / stepSize) * stepSize;
        this.samplesDue -= 1;
      }
      this.samplesDue += this.samplesPerFrame;
      left[frame] = this.heldLeft;
      right[frame] = this.heldRight;
    }
  }
}
