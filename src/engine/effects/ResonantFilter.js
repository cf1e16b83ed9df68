import { logRange } from '../../utils/ranges.js';
import { StereoFilter } from './parts/StereoFilter.js';

const Q_RANGE = logRange(Math.SQRT1_2, 12);

// The level gives way as the resonance rises, so that its peak stays under about +15 dB.
const passGain = (q) => (Q_RANGE.min / q) ** 0.25;

export const LOW_PASS = (q) => ({ low: passGain(q) });
export const HIGH_PASS = (q) => ({ high: passGain(q) });
// A narrower band lets less through, so it is turned up to match.
export const BAND_PASS = (q) => ({ band: Math.sqrt(q / Q_RANGE.min) });

/** A filter of 12 dB an octave. `gainsAt` is one of the three responses above. */
export class ResonantFilter {
  constructor(sampleRate, gainsAt) {
    this.memoryFrames = 0;
    this.gainsAt = gainsAt;
    this.filter = new StereoFilter(sampleRate);
  }

  tune({ cutoff, resonance }) {
    const q = Q_RANGE.toValue(resonance);
    this.filter.tune({ hz: cutoff, q, ...this.gainsAt(q) });
  }

  reset() {
    this.filter.reset();
  }

  process(left, right, frames) {
    this.filter.process(left, right, frames);
  }
}
