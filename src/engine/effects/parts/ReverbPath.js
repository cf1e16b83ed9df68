import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { Ramp } from '../../dsp/Ramp.js';
import { DelayLine } from './DelayLine.js';

// How much longer a path gets: a fixed time, plus a share that keeps the paths out of step.
const WANDER_SECONDS = 0.0006;
const WANDER_SHARE = 0.006;
// The length changes by one frame in this many: a detuning of under 2 cents.
const LEG_FRAMES = 1000;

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
    // Through one leg, the length moves between `wholeFrames` and one frame more.
    this.wholeFrames = this.shortestFrames;
    this.isGrowing = true;
    this.legFramesLeft = LEG_FRAMES;
    this.fraction = FLOAT_ZERO;
    this.dulled = FLOAT_ZERO;
  }

  /** Puts what reaches the far end in this block into `arrived`, from index `first` on. */
  receive(arrived, first, frames) {
    for (let done = 0; done < frames;) {
      const count = Math.min(frames - done, this.legFramesLeft);
      this.receiveWithinLeg(this.line.blockStart + done, arrived, first + done, count);
      this.legFramesLeft -= count;
      if (this.legFramesLeft === 0) this.startLeg();
      done += count;
    }
  }

  startLeg() {
    const nextFrames = this.wholeFrames + (this.isGrowing ? 1 : -1);
    const isInRange = nextFrames >= this.shortestFrames && nextFrames < this.longestFrames;
    if (isInRange) this.wholeFrames = nextFrames;
    else this.isGrowing = !this.isGrowing;
    this.fraction = this.isGrowing ? 0 : 1;
    this.legFramesLeft = LEG_FRAMES;
  }

  receiveWithinLeg(linePosition, arrived, first, frames) {
    const { dullingShare } = this;
    const { samples, mask } = this.line;
    const dulledKept = 1 - dullingShare;
    const wander = (this.isGrowing ? 1 : -1) / LEG_FRAMES;
    const start = linePosition - this.wholeFrames;
    let older = samples[(start - 1) & mask];
    let { fraction, dulled } = this;
    let gain = this.gain.value;
    this.gain.advance(frames);
    const gainStep = (this.gain.value - gain) / frames;
    for (let frame = 0; frame < frames; frame++) {
      const newer = samples[(start + frame) & mask];
      fraction += wander;
      dulled = dulled * dulledKept + (newer + (older - newer) * fraction) * dullingShare;
      older = newer;
      gain += gainStep;
      arrived[first + frame] = dulled * gain;
    }
    this.fraction = fraction;
    this.dulled = dulled;
  }
}
