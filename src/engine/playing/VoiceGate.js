import { FLOAT_ZERO } from '../dsp/floatZero.js';
import { Ramp } from '../dsp/Ramp.js';
import { QUICK_FADE_SECONDS } from './StereoGain.js';

/**
 * Lets a voice be heard while it runs free, holds a note or releases one. Three voices play one
 * sound, so without their gates a drone would be heard three times.
 */
export class VoiceGate {
  /** `envelopeFrames` is kept up to date with the lengths of `env2Hold` and `env2Release`. */
  constructor(sampleRate, envelopeFrames) {
    this.envelopeFrames = envelopeFrames;
    this.gain = new Ramp(sampleRate, 0, QUICK_FADE_SECONDS);
    this.isFree = false;
    this.isHeld = false;
    this.isReleasing = false;
    this.framesSinceNote = 0;
    this.releaseShareLeft = FLOAT_ZERO;
  }

  get hasNote() {
    return this.isHeld || this.isReleasing;
  }

  get isShut() {
    return this.gain.restsAt(0);
  }

  setFree(isFree) {
    this.isFree = isFree;
    this.openOrShut();
  }

  hold() {
    this.isHeld = true;
    this.openOrShut();
  }

  release() {
    this.isHeld = false;
    this.isReleasing = true;
    this.framesSinceNote = 0;
    this.releaseShareLeft = 1;
  }

  endRelease() {
    this.isHeld = false;
    this.isReleasing = false;
    this.openOrShut();
  }

  /** Drops any note and shuts with no fade. A free gate then opens again. */
  reset() {
    this.endRelease();
    this.gain.moveTo(0);
    this.gain.jumpToTarget();
    this.openOrShut();
  }

  process(signal, frames) {
    if (!this.gain.restsAt(1)) this.fade(signal, frames);
    if (this.isHeld || !this.isReleasing) return;

    // A share and not a time, because the knobs may be turned while the note dies away.
    const { env2Hold, env2Release } = this.envelopeFrames;
    this.framesSinceNote += frames;
    const framesPastHold = Math.max(0, this.framesSinceNote - env2Hold);
    this.releaseShareLeft -= Math.min(frames, framesPastHold) / env2Release;
    if (this.releaseShareLeft <= 0) this.endRelease();
  }

  fade(signal, frames) {
    const { gain } = this;
    const from = gain.value;
    gain.advance(frames);
    const slope = (gain.value - from) / frames;
    for (let frame = 0; frame < frames; frame++) signal[frame] *= from + slope * frame;
  }

  openOrShut() {
    this.gain.moveTo(this.isFree || this.hasNote ? 1 : 0);
  }
}
