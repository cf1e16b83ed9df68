import { lowpassShare } from '../../dsp/conversions.js';
import { FLOAT_ZERO } from '../../dsp/floatZero.js';

/** A fixed, gentle high-pass filter, at a third of the cost of a StereoFilter. */
export class LowCut {
  constructor(sampleRate, cutoffHz) {
    this.share = lowpassShare(cutoffHz, sampleRate);
    this.reset();
  }

  reset() {
    this.leftBass = FLOAT_ZERO;
    this.rightBass = FLOAT_ZERO;
  }

  process(left, right, frames) {
    const { share } = this;
    let { leftBass, rightBass } = this;
    for (let frame = 0; frame < frames; frame++) {
      const leftRest = left[frame] - leftBass;
      const rightRest = right[frame] - rightBass;
      leftBass += leftRest * share;
      rightBass += rightRest * share;
      left[frame] = leftRest;
      right[frame] = rightRest;
    }
    this.leftBass = leftBass;
    this.rightBass = rightBass;
  }
}
