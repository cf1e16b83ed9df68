import { createBlock } from '../../block.js';
import { BlockRamp } from '../../dsp/BlockRamp.js';
import { DelayLine } from './DelayLine.js';

const WANDER_SECONDS = 0.0004;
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
    this.shortestFrames = (seconds - WANDER_SECONDS) * sampleRate;
    this.longestFrames = (seconds * 1.004 + WANDER_SECONDS) * sampleRate;
    this.dullingShare = dullingShare;
    this.line = new DelayLine(this.longestFrames);
    this.gain = new BlockRamp(sampleRate);
    this.signal = createBlock();
    this.reset();
  }

  reset() {
    this.line.reset();
    this.gain.jumpToTarget();
    this.delayFrames = (this.shortestFrames + this.longestFrames) / 2;
    this.wander = WANDER_SPEED;
    this.dulled = 0;
  }

  /** Fills `signal` with what arrives at the far end. */
  receive(frames) {
    const { line, signal, dullingShare, shortestFrames, longestFrames } = this;
    let { delayFrames, wander, dulled } = this;
    for (let frame = 0; frame < frames; frame++) {
      delayFrames += wander;
      if (delayFrames > longestFrames || delayFrames < shortestFrames) wander = -wander;
      dulled += (line.readBetween(frame, delayFrames) - dulled) * dullingShare;
      signal[frame] = dulled;
    }
    this.delayFrames = delayFrames;
    this.wander = wander;
    this.dulled = dulled;
  }

  /** Sends `signal` on its way again, together with new sound. */
  send(input, frames) {
    const { line, signal } = this;
    const gains = this.gain.render(frames);
    for (let frame = 0; frame < frames; frame++) {
      line.write(frame, (signal[frame] + input[frame]) * gains[frame]);
    }
    line.advance(frames);
  }
}
