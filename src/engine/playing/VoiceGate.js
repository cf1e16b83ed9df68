import { Ramp } from '../dsp/Ramp.js';
import { QUICK_FADE_SECONDS, scaleByRamp } from './StereoGain.js';

/**
 * Lets a voice be heard while it runs free, holds a note or releases one. Three voices play one
 * sound, so without their gates a drone would be heard three times.
 */
export class VoiceGate {
  constructor(sampleRate) {
    this.gain = new Ramp(sampleRate, 0, QUICK_FADE_SECONDS);
    this.isFree = false;
    this.isHeld = false;
    this.releaseFramesLeft = 0;
  }

  get hasNote() {
    return this.isHeld || this.releaseFramesLeft > 0;
  }

  get isShut() {
    return this.gain.value === 0 && this.gain.target === 0;
  }

  setFree(isFree) {
    this.isFree = isFree;
    this.openOrShut();
  }

  hold() {
    this.isHeld = true;
    this.openOrShut();
  }

  release(frames) {
    this.isHeld = false;
    this.releaseFramesLeft = frames;
    this.openOrShut();
  }

  endRelease() {
    this.release(0);
  }

  /** Drops any note and shuts with no fade. A free gate then opens again. */
  reset() {
    this.endRelease();
    this.gain.moveTo(0);
    this.gain.jumpToTarget();
    this.openOrShut();
  }

  process(signal, frames) {
    scaleByRamp(signal, this.gain, frames);
    if (this.isHeld || this.releaseFramesLeft === 0) return;
    this.releaseFramesLeft -= frames;
    if (this.releaseFramesLeft <= 0) this.endRelease();
  }

  openOrShut() {
    this.gain.moveTo(this.isFree || this.hasNote ? 1 : 0);
  }
}
