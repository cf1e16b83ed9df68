import { lowpassShare } from '../../dsp/conversions.js';
import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { DelayLine } from './DelayLine.js';

const CROSSFADE_SECONDS = 0.03;
const REPEAT_CUTOFF_HZ = 6000;

/**
 * One side of a delay. Each repeat is a little duller than the last. A new delay time fades in
 * over the old one, since sliding there would bend the pitch of every echo.
 */
export class EchoLoop {
  constructor(sampleRate, longestSeconds) {
    this.sampleRate = sampleRate;
    this.line = new DelayLine(longestSeconds * sampleRate);
    this.crossfadeFrames = Math.round(CROSSFADE_SECONDS * sampleRate);
    this.dullingShare = lowpassShare(REPEAT_CUTOFF_HZ, sampleRate);
    this.wantedDelayFrames = 1;
    this.reset();
  }

  get memoryFrames() {
    return Math.max(this.delayFrames, this.wantedDelayFrames);
  }

  setDelay(seconds) {
    this.wantedDelayFrames = Math.round(seconds * this.sampleRate);
  }

  reset() {
    this.line.reset();
    this.delayFrames = this.wantedDelayFrames;
    this.oldDelayFrames = this.wantedDelayFrames;
    this.crossfadeFramesLeft = 0;
    this.dulled = FLOAT_ZERO;
  }

  process(signal, levels, feedbacks, frames) {
    const { line, dullingShare } = this;
    let { dulled } = this;
    for (let frame = 0; frame < frames; frame++) {
      if (this.delayFrames !== this.wantedDelayFrames) this.startCrossfadeWhenFree();
      let echo = line.read(frame - this.delayFrames);
      if (this.crossfadeFramesLeft > 0) {
        const oldShare = this.crossfadeFramesLeft / this.crossfadeFrames;
        echo += (line.read(frame - this.oldDelayFrames) - echo) * oldShare;
        this.crossfadeFramesLeft--;
      }
      dulled += (echo - dulled) * dullingShare;
      line.write(frame, signal[frame] + dulled * feedbacks[frame]);
      signal[frame] = echo * levels[frame];
    }
    this.dulled = dulled;
    line.advance(frames);
  }

  startCrossfadeWhenFree() {
    if (this.crossfadeFramesLeft > 0) return;
    this.oldDelayFrames = this.delayFrames;
    this.delayFrames = this.wantedDelayFrames;
    this.crossfadeFramesLeft = this.crossfadeFrames;
  }
}
