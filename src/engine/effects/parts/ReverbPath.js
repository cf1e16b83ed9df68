import { Ramp } from '../../dsp/Ramp.js';
import { DelayLine } from './DelayLine.js';

// How much longer a path gets: a fixed time, plus a share that keeps the paths out of step.
const WANDER_SECONDS = 0.0006;
const WANDER_SHARE = 0.006;
// Frames of delay gained or lost each frame: a detuning of under 2 cents.
const WANDER_SPEED = 0.001;

/**
 * One way that sound takes across a reverb's room: it arrives later, quieter and duller. The
 * length wanders slowly, which keeps the room from ringing at fixed pitches. It must be longer
 * than a block, because a whole block is received before that block is sent.
 */
export class ReverbPath {
  constructor(sampleRate, seconds, dullingShare) {
    this.seconds = seconds;
    this.shortestFrames = Math.round(seconds * sampleRate);
    this.longestFrames = Math.round((seconds * (1 + WANDER_SHARE) + WANDER_SECONDS) * sampleRate);
    this.dullingShare = dullingShare;
    this.line = new DelayLine(this.longestFrames);
    this.gain = new Ramp(sampleRate, 0);
    this.reset();
  }

  reset() {
    this.line.wipe();
    this.gain.jumpToTarget();
    // The length is kept in two parts, which spares splitting it on every frame.
    this.wholeFrames = this.shortestFrames;
    this.fraction = 0;
    this.wander = WANDER_SPEED;
    this.dulled = 0;
  }

  /** Puts what reaches the far end in this block into `arrived`, from index `first` on. */
  receive(arrived, first, frames) {
    const { dullingShare } = this;
    const { samples, mask, blockStart } = this.line;
    const dulledKept = 1 - dullingShare;
    let { wholeFrames, fraction, wander, dulled } = this;
    let gain = this.gain.value;
    this.gain.advance(frames);
    const gainStep = (this.gain.value - gain) / frames;
    for (let frame = 0; frame < frames; frame++) {
      fraction += wander;
      if (fraction > 1) {
        fraction -= 1;
        wholeFrames += 1;
        if (wholeFrames >= this.longestFrames) wander = -WANDER_SPEED;
      } else if (fraction < 0) {
        fraction += 1;
        wholeFrames -= 1;
        if (wholeFrames < this.shortestFrames) wander = WANDER_SPEED;
      }
      const position = blockStart + frame - wholeFrames;
      const newer = samples[position & mask];
      const older = samples[(position - 1) & mask];
      dulled = dulled * dulledKept + (newer + (older - newer) * fraction) * dullingShare;
      gain += gainStep;
      arrived[first + frame] = dulled * gain;
    }
    this.wholeFrames = wholeFrames;
    this.fraction = fraction;
    this.wander = wander;
    this.dulled = dulled;
  }
}
