import { Ramp } from '../../dsp/Ramp.js';
import { Cutoff } from './Cutoff.js';

// A turning PEAK pot moves on this often, which is fine enough not to be heard as steps.
const POT_FRAMES = 16;

/**
 * The controls of one filter, which takes two steps for each frame. A circuit extends it with:
 * - `discharge()`, to empty its capacitors;
 * - `turnPot()`, to work out its PEAK network for `this.peak.value`;
 * - `solve(signal, firstStep, endStep)`, to replace input volts by output volts.
 */
export class Filter {
  constructor(sampleRate) {
    this.stepRate = 2 * sampleRate;
    this.cutoff = new Cutoff(this.stepRate);
    this.peak = new Ramp(sampleRate, 0);
    this.peakKnob = 0;
  }

  setPeak(peak) {
    this.peakKnob = peak;
  }

  reset() {
    this.cutoff.reset();
    this.peak.moveTo(this.peakKnob);
    this.peak.jumpToTarget();
    this.turnPot();
    this.discharge();
  }

  /** Filters `2 * frames` samples in place. `octaves` is each frame's cutoff: see `cutoffOctaves`. */
  process(signal, octaves, frames) {
    this.cutoff.follow(octaves, frames);
    this.aimPeak(octaves, frames);
    const isTurning = this.peak.isMoving;
    const runFrames = isTurning ? POT_FRAMES : frames;
    for (let start = 0; start < frames; start += runFrames) {
      const end = Math.min(start + runFrames, frames);
      if (isTurning) {
        this.peak.advance(end - start);
        this.turnPot();
      }
      this.solve(signal, 2 * start, 2 * end);
    }
  }

  aimPeak() {
    this.peak.moveTo(this.peakKnob);
  }
}
