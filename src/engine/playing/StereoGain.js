import { Ramp } from '../dsp/Ramp.js';
import { leftGain, rightGain } from '../mixing/pan.js';

/** Long enough to make no click, and short enough to leave a step's attack alone. */
export const QUICK_FADE_SECONDS = 0.005;

/** A volume and a pan that change without a click. */
export class StereoGain {
  constructor(sampleRate) {
    this.left = new Ramp(sampleRate, 1, QUICK_FADE_SECONDS);
    this.right = new Ramp(sampleRate, 1, QUICK_FADE_SECONDS);
  }

  get isOff() {
    const { left, right } = this;
    return left.value === 0 && right.value === 0 && !left.isMoving && !right.isMoving;
  }

  moveTo(volume, pan) {
    this.left.moveTo(volume * leftGain(pan));
    this.right.moveTo(volume * rightGain(pan));
  }

  jumpToTarget() {
    this.left.jumpToTarget();
    this.right.jumpToTarget();
  }

  process(left, right, frames) {
    scaleByRamp(left, this.left, frames);
    scaleByRamp(right, this.right, frames);
  }
}

/** Multiplies `signal` by a ramp, and moves the ramp on. */
export function scaleByRamp(signal, ramp, frames) {
  const from = ramp.value;
  if (from === 1 && !ramp.isMoving) return;
  ramp.advance(frames);
  const slope = (ramp.value - from) / frames;
  for (let frame = 0; frame < frames; frame++) signal[frame] *= from + slope * frame;
}
