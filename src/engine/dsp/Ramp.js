import { KEEPS_BOX } from './boxed.js';

const CLICK_FREE_SECONDS = 0.02;

/** A value that moves to its target in a straight line, so that a change makes no click. */
export class Ramp {
  target = KEEPS_BOX;

  constructor(sampleRate, value, seconds = CLICK_FREE_SECONDS) {
    this.rampFrames = Math.round(seconds * sampleRate);
    this.framesLeft = 0;
    this.value = value;
    this.target = value;
  }

  get isMoving() {
    return this.framesLeft > 0;
  }

  restsAt(value) {
    return this.target === value && !this.isMoving;
  }

  moveTo(target) {
    if (target === this.target) return;
    this.target = target;
    this.framesLeft = this.rampFrames;
  }

  jumpToTarget() {
    this.value = this.target;
    this.framesLeft = 0;
  }

  /** Moves `value` on. Read it before and after, and draw a line between the two. */
  advance(frames) {
    if (frames >= this.framesLeft) {
      this.jumpToTarget();
      return;
    }
    this.value += ((this.target - this.value) * frames) / this.framesLeft;
    this.framesLeft -= frames;
  }
}
