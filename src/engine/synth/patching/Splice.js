import { FLOAT_ZERO } from '../../dsp/floatZero.js';

const SPLICE_SECONDS = 0.01;

/** Hides a jump in a signal, by fading from its last value before the jump into what follows. */
export class Splice {
  framesLeft = 0;
  fromValue = FLOAT_ZERO;
  lastValue = FLOAT_ZERO;

  constructor(sampleRate) {
    this.spliceFrames = Math.round(SPLICE_SECONDS * sampleRate);
  }

  get isFading() {
    return this.framesLeft > 0;
  }

  start() {
    this.framesLeft = this.spliceFrames;
  }

  reset() {
    this.framesLeft = 0;
    this.lastValue = 0;
  }

  /** Must see every block. It changes `values` only while fading. */
  process(values, frames) {
    if (this.framesLeft === this.spliceFrames) this.fromValue = this.lastValue;
    for (let frame = 0; frame < frames && this.framesLeft > 0; frame++) {
      this.framesLeft--;
      values[frame] += ((this.fromValue - values[frame]) * this.framesLeft) / this.spliceFrames;
    }
    this.lastValue = values[frames - 1];
  }
}
