import { decibelsToGain } from '../dsp/conversions.js';
import { StereoFilter } from './parts/StereoFilter.js';

const LOW_SHELF_HZ = 250;
const HIGH_SHELF_HZ = 3000;

/** A smooth step from the gain `low` to the gain `high`, half done (in dB) at `middleHz`. */
function shelf(middleHz, low, high) {
  const hz = middleHz * (high / low) ** 0.25;
  return { hz, q: Math.SQRT1_2, low, band: Math.sqrt(low * high), high };
}

/** Bass and treble controls. */
export class Equalizer {
  constructor(sampleRate) {
    this.memoryFrames = 0;
    this.bass = new StereoFilter(sampleRate);
    this.treble = new StereoFilter(sampleRate);
  }

  tune({ low, high }) {
    this.bass.tune(shelf(LOW_SHELF_HZ, decibelsToGain(low), 1));
    this.treble.tune(shelf(HIGH_SHELF_HZ, 1, decibelsToGain(high)));
  }

  reset() {
    this.bass.reset();
    this.treble.reset();
  }

  process(left, right, frames) {
    this.bass.process(left, right, frames);
    this.treble.process(left, right, frames);
  }
}
