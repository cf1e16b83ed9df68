/** An early sampler's converter: it takes few samples, and rounds each to few levels. */
export class Decimator {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.memoryFrames = 0;
    this.stepSize = 1;
    this.samplesPerFrame = 1;
    this.reset();
  }

  tune({ rate, bits }) {
    this.samplesPerFrame = Math.min(1, rate / this.sampleRate);
    this.stepSize = 2 / 2 ** bits;
  }

  reset() {
    this.samplesDue = 1;
    this.heldLeft = 0;
    this.heldRight = 0;
  }

  process(left, right, frames) {
    const { stepSize } = this;
    for (let frame = 0; frame < frames; frame++) {
      if (this.samplesDue >= 1) {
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
