import { BLOCK_FRAMES } from '../../block.js';
import { Ramp } from '../../dsp/Ramp.js';
import { EarlyFilter } from './EarlyFilter.js';
import { LateFilter } from './LateFilter.js';

export const CIRCUITS = { early: EarlyFilter, late: LateFilter };

// The early limiters squash one full oscillator to this share, and the late ones leave it alone.
const LATE_LEVEL = 0.87;

/** One circuit's high-pass and low-pass in series, with a passband gain of `level`. */
class Board {
  constructor(Circuit, sampleRate, level) {
    this.highpass = new Circuit(sampleRate, 'highpass');
    this.lowpass = new Circuit(sampleRate, 'lowpass');
    this.lowpass.makeUpGain = level / (this.highpass.passbandGain * this.lowpass.passbandGain);
  }

  setPeaks(highpassPeak, lowpassPeak) {
    this.highpass.setPeak(highpassPeak);
    this.lowpass.setPeak(lowpassPeak);
  }

  reset() {
    this.highpass.reset();
    this.lowpass.reset();
  }

  process(signal, highpassOctaves, lowpassOctaves, frames) {
    this.highpass.process(signal, highpassOctaves, frames);
    this.lowpass.process(signal, lowpassOctaves, frames);
  }
}

/** The high-pass and then the low-pass, in either circuit, at twice the voice's sample rate. */
export class FilterPair {
  constructor(sampleRate) {
    this.early = new Board(CIRCUITS.early, sampleRate, 1);
    this.late = new Board(CIRCUITS.late, sampleRate, LATE_LEVEL);
    this.lateShare = new Ramp(sampleRate, 0);
    this.lateSignal = new Float64Array(2 * BLOCK_FRAMES);
  }

  /** Fades over to the `early` or `late` circuit. */
  setCircuit(circuit) {
    // A circuit that is not heard is not run, so its charge is out of date.
    if (this.lateShare.value === 0) this.late.reset();
    if (this.lateShare.value === 1) this.early.reset();
    this.lateShare.moveTo(circuit === 'late' ? 1 : 0);
  }

  /** Each is the turn of a PEAK pot, from 0 to 1. */
  setPeaks(highpassPeak, lowpassPeak) {
    this.early.setPeaks(highpassPeak, lowpassPeak);
    this.late.setPeaks(highpassPeak, lowpassPeak);
  }

  reset() {
    this.lateShare.jumpToTarget();
    this.early.reset();
    this.late.reset();
  }

  /**
   * Filters `2 * frames` samples of `signal`, in volts, in place. Each of the `…Octaves` has a
   * cutoff for every frame, as `cutoffOctaves` gives it, which may lie beyond the knob's range.
   */
  process(signal, highpassOctaves, lowpassOctaves, frames) {
    const { early, late, lateShare, lateSignal } = this;
    if (!lateShare.isMoving) {
      const board = lateShare.value === 1 ? late : early;
      board.process(signal, highpassOctaves, lowpassOctaves, frames);
      return;
    }
    for (let step = 0; step < 2 * frames; step++) lateSignal[step] = signal[step];
    early.process(signal, highpassOctaves, lowpassOctaves, frames);
    late.process(lateSignal, highpassOctaves, lowpassOctaves, frames);
    this.blendInLate(signal, frames);
  }

  blendInLate(signal, frames) {
    const { lateShare, lateSignal } = this;
    const startShare = lateShare.value;
    lateShare.advance(frames);
    const sharePerStep = (lateShare.value - startShare) / (2 * frames);
    for (let step = 0; step < 2 * frames; step++) {
      signal[step] += (startShare + sharePerStep * step) * (lateSignal[step] - signal[step]);
    }
  }
}
