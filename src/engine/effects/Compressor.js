import { BlockRamp } from '../dsp/BlockRamp.js';
import { decibelsToGain, lagShare } from '../dsp/conversions.js';

// The make-up gain leaves peaks of this level as they are: louder ones fall and quieter ones rise.
const PIVOT_LEVEL = decibelsToGain(-6);
const DEEPEST_THRESHOLD_DB = -30;
const RELEASE_SECONDS = 0.12;
const RECOVERY_SECONDS = 5 * RELEASE_SECONDS;
// However slow the attack, this much of a peak counts at once. The start of a note would otherwise
// get the whole make-up gain, up to 22 dB, and overload the output.
const INSTANT_SHARE = 0.58;

/** Evens out loudness: above the threshold, 4 dB more in gives 1 dB more out, on both sides. */
export class Compressor {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.memoryFrames = Math.round(RECOVERY_SECONDS * sampleRate);
    this.threshold = new BlockRamp(sampleRate, { isLogarithmic: true });
    this.peakKept = 1 - lagShare(RELEASE_SECONDS, sampleRate);
    this.attackShare = 1;
    this.reset();
  }

  tune({ sensitivity, attack }) {
    this.threshold.moveTo(PIVOT_LEVEL * decibelsToGain(sensitivity * DEEPEST_THRESHOLD_DB));
    this.attackShare = lagShare(attack, this.sampleRate);
  }

  reset() {
    this.threshold.jumpToTarget();
    this.peak = 0;
    this.laggingPeak = 0;
  }

  process(left, right, frames) {
    const { attackShare, peakKept } = this;
    const thresholds = this.threshold.render(frames);
    let { peak, laggingPeak } = this;
    for (let frame = 0; frame < frames; frame++) {
      peak = Math.max(Math.abs(left[frame]), Math.abs(right[frame]), peak * peakKept);
      laggingPeak += (peak - laggingPeak) * attackShare;
      const level = Math.max(laggingPeak, peak * INSTANT_SHARE, thresholds[frame]);
      // A quarter of the decibels is the fourth root.
      const wantedLevel = PIVOT_LEVEL * Math.sqrt(Math.sqrt(level / PIVOT_LEVEL));
      const gain = wantedLevel / level;
      left[frame] *= gain;
      right[frame] *= gain;
    }
    this.peak = peak;
    this.laggingPeak = laggingPeak;
  }
}
