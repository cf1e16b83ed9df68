import { BlockRamp } from '../dsp/BlockRamp.js';
import { panGains } from './pan.js';

/** One channel's fader and pan. It adds its signal to `bus`, a pair of blocks. */
export class Strip {
  constructor(sampleRate, bus) {
    this.bus = bus;
    this.leftGain = new BlockRamp(sampleRate);
    this.rightGain = new BlockRamp(sampleRate);
    this.hasSounded = false;
  }

  set(level, pan) {
    const { left, right } = panGains(pan);
    this.leftGain.moveTo(level * left);
    this.rightGain.moveTo(level * right);
  }

  jumpToTarget() {
    this.leftGain.jumpToTarget();
    this.rightGain.jumpToTarget();
  }

  add(left, right, frames) {
    const { left: busLeft, right: busRight } = this.bus;
    const leftGains = this.leftGain.render(frames);
    const rightGains = this.rightGain.render(frames);
    const gainFrames = this.leftGain.isSettled && this.rightGain.isSettled ? 1 : frames;
    let toLeft = 0;
    let toRight = 0;
    for (let frame = 0; frame < frames; frame++) {
      if (frame < gainFrames) {
        toLeft = leftGains[frame];
        toRight = rightGains[frame];
      }
      busLeft[frame] += left[frame] * toLeft;
      busRight[frame] += right[frame] * toRight;
    }
    this.hasSounded = true;
  }

  /** A strip muted between two drum hits must be shut by the next, not start to close on it. */
  endBlock() {
    if (!this.hasSounded) this.jumpToTarget();
    this.hasSounded = false;
  }
}
