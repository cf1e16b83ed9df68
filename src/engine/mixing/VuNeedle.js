import { decibelsToGain } from '../dsp/conversions.js';

// A VU meter shows the average size of the wave. 0 VU is that of a sine that peaks at -18 dBFS.
const ZERO_VU_AVERAGE = (decibelsToGain(-18) * 2) / Math.PI;

// The needle is a weight on a spring. These give the standard ballistics: 99 % of the way in
// 300 ms, and just over 1 % of overshoot.
const SPRING_RADIANS_PER_SECOND = 13.5;
const DAMPING_RATIO = 0.8;
const STIFFNESS = SPRING_RADIANS_PER_SECOND ** 2;
const FRICTION = 2 * DAMPING_RATIO * SPRING_RADIANS_PER_SECOND;

/** One side of the VU meter. Its `position` is a gain: 1 is 0 VU, and 0 is at rest. */
export class VuNeedle {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.reset();
  }

  reset() {
    this.position = 0;
    this.velocity = 0;
    this.isAtRest = true;
  }

  follow(signal, frames) {
    let sum = 0;
    for (let frame = 0; frame < frames; frame++) sum += Math.abs(signal[frame]);
    const target = sum / frames / ZERO_VU_AVERAGE;
    const seconds = frames / this.sampleRate;
    this.velocity += (STIFFNESS * (target - this.position) - FRICTION * this.velocity) * seconds;
    this.position += this.velocity * seconds;
    // A falling needle overshoots too, and comes to rest against its pin.
    if (this.position < 0) this.reset();
    this.isAtRest = this.position === 0;
  }
}
