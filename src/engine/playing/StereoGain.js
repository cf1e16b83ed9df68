import { Ramp } from '../dsp/Ramp.js';

/** Long enough to make no click, and short enough to leave a step's attack alone. */
export const QUICK_FADE_SECONDS = 0.005;

/** A volume and a pan that change without a click. */
export class StereoGain {
  constructor(sampleRate) {
    this.volume = new Ramp(sampleRate, 1, QUICK_FADE_SECONDS);
    this.left = new Ramp(sampleRate, 1, QUICK_FADE_SECONDS);
    this.right = new Ramp(sampleRate, 1, QUICK_FADE_SECONDS);
  }

  get isOff() {
    return this.volume.restsAt(0);
  }

  /** `pan` is as `panGains` gives it. */
  moveTo(volume, pan) {
    this.volume.moveTo(volume);
    this.left.moveTo(pan.left);
    this.right.moveTo(pan.right);
  }

  fadeOut() {
    this.volume.moveTo(0);
  }

  jumpToTarget() {
    this.volume.jumpToTarget();
    this.left.jumpToTarget();
    this.right.jumpToTarget();
  }

  process(leftSignal, rightSignal, frames) {
    const { volume, left, right } = this;
    if (volume.restsAt(1) && left.restsAt(1) && right.restsAt(1)) return;
    const leftFrom = volume.value * left.value;
    const rightFrom = volume.value * right.value;
    volume.advance(frames);
    left.advance(frames);
    right.advance(frames);
    const leftSlope = (volume.value * left.value - leftFrom) / frames;
    const rightSlope = (volume.value * right.value - rightFrom) / frames;
    for (let frame = 0; frame < frames; frame++) {
      leftSignal[frame] *= leftFrom + leftSlope * frame;
      rightSignal[frame] *= rightFrom + rightSlope * frame;
    }
  }
}
