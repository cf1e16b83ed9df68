import { lagShare } from '../dsp/conversions.js';
import { FLOAT_ZERO } from '../dsp/floatZero.js';

// Up to this level, about -2 dBFS, samples pass untouched.
const KNEE_LEVEL = 0.8;
const CEILING_LEVEL = 0.99;
const HEADROOM = CEILING_LEVEL - KNEE_LEVEL;
const RELEASE_SECONDS = 0.25;
const LIGHT_SECONDS = 0.5;

/**
 * Keeps the output below full scale without delaying it. A rising peak is bent smoothly under the
 * ceiling, and the gain then recovers slowly, so the waves that follow keep their shape.
 */
export class Limiter {
  constructor(sampleRate) {
    this.peakKept = 1 - lagShare(RELEASE_SECONDS, sampleRate);
    this.lightFrames = Math.round(LIGHT_SECONDS * sampleRate);
    this.reset();
  }

  /** The input passed full scale a moment ago. */
  get isOverloaded() {
    return this.lightFramesLeft > 0;
  }

  reset() {
    this.peak = FLOAT_ZERO;
    this.lightFramesLeft = 0;
    this.isAtRest = true;
  }

  process(left, right, frames) {
    let { peak } = this;
    this.lightFramesLeft = Math.max(0, this.lightFramesLeft - frames);
    for (let frame = 0; frame < frames; frame++) {
      const leftLevel = Math.abs(left[frame]);
      const rightLevel = Math.abs(right[frame]);
      if (peak <= KNEE_LEVEL && leftLevel <= KNEE_LEVEL && rightLevel <= KNEE_LEVEL) continue;
      if (leftLevel > 1 || rightLevel > 1) this.lightFramesLeft = this.lightFrames;

      peak = Math.max(leftLevel, rightLevel, KNEE_LEVEL, peak * this.peakKept);
      const excess = peak - KNEE_LEVEL;
      const allowedLevel = KNEE_LEVEL + (HEADROOM * excess) / (HEADROOM + excess);
      const gain = allowedLevel / peak;
      left[frame] *= gain;
      right[frame] *= gain;
    }
    this.peak = peak;
    this.isAtRest = peak <= KNEE_LEVEL && !this.isOverloaded;
  }
}
