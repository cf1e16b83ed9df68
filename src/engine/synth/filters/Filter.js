import { Ramp } from '../../dsp/Ramp.js';
import { parallel } from './components.js';
import { Cutoff } from './Cutoff.js';

const PEAK_POT = { trackOhms: 10e3, taperOhms: 2.2e3 };

// A turning pot moves on this often, which is fine enough not to be heard as steps.
const POT_FRAMES = 4;

/**
 * The controls of one filter, which takes two steps for each frame. A circuit extends it with:
 * - `discharge()`, to empty its capacitors;
 * - `followPot()`, to work out its PEAK network from the ohms above and below the wiper;
 * - `solve(signal, firstStep, stopStep)`, to replace input volts by output volts. It returns false
 *   if a step would not settle.
 */
export class Filter {
  constructor(sampleRate) {
    this.stepRate = 2 * sampleRate;
    this.cutoff = new Cutoff(this.stepRate);
    this.peak = new Ramp(sampleRate, 0);
    this.pot = { aboveOhms: 0, belowOhms: PEAK_POT.trackOhms };
    this.peakKnob = 0;
    this.highestPeak = 1;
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
    this.peak.moveTo(Math.min(this.peakKnob, this.highestPeak));
    let start = 0;
    while (start < frames && this.peak.isMoving) {
      const stop = Math.min(start + POT_FRAMES, frames);
      this.peak.advance(stop - start);
      this.turnPot();
      this.solveOrRestart(signal, 2 * start, 2 * stop);
      start = stop;
    }
    this.solveOrRestart(signal, 2 * start, 2 * frames);
  }

  turnPot() {
    const { trackOhms, taperOhms } = PEAK_POT;
    this.pot.aboveOhms = parallel(trackOhms * (1 - this.peak.value), taperOhms);
    this.pot.belowOhms = trackOhms * this.peak.value;
    this.followPot();
  }

  solveOrRestart(signal, firstStep, stopStep) {
    if (this.solve(signal, firstStep, stopStep)) return;
    // A moment's silence and a fresh start, where carrying on could kill the filter for good.
    signal.fill(0, firstStep, stopStep);
    this.discharge();
  }
}
