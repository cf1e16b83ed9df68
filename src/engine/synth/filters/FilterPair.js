import { BLOCK_FRAMES } from '../../block.js';
import { Ramp } from '../../dsp/Ramp.js';
import { Cutoff } from './Cutoff.js';
import { EarlyFilter } from './EarlyFilter.js';
import { LateFilter } from './LateFilter.js';

const createBoard = (Filter, stepRate) => ({
  highpass: new Filter(stepRate, 'highpass'),
  lowpass: new Filter(stepRate, 'lowpass'),
  makeUpGain: 1 / Filter.pairGain,
});

/** The high-pass and then the low-pass, in either circuit, at twice the voice's sample rate. */
export class FilterPair {
  constructor(sampleRate) {
    const stepRate = 2 * sampleRate;
    this.early = createBoard(EarlyFilter, stepRate);
    this.late = createBoard(LateFilter, stepRate);
    this.highpassCutoff = new Cutoff(stepRate);
    this.lowpassCutoff = new Cutoff(stepRate);
    this.highpassPeak = new Ramp(sampleRate, 0);
    this.lowpassPeak = new Ramp(sampleRate, 0);
    this.lateShare = new Ramp(sampleRate, 0);
    this.lateSignal = new Float64Array(2 * BLOCK_FRAMES);
  }

  setCircuit(circuit) {
    this.lateShare.moveTo(circuit === 'late' ? 1 : 0);
  }

  setPeaks(highpassPeak, lowpassPeak) {
    this.highpassPeak.moveTo(highpassPeak);
    this.lowpassPeak.moveTo(lowpassPeak);
  }

  reset() {
    for (const ramp of [this.highpassPeak, this.lowpassPeak, this.lateShare]) ramp.jumpToTarget();
    for (const { highpass, lowpass } of [this.early, this.late]) {
      highpass.reset();
      lowpass.reset();
    }
    this.highpassCutoff.reset();
    this.lowpassCutoff.reset();
  }

  process(signal, highpassOctaves, lowpassOctaves, frames) {
    const { lateShare, lateSignal } = this;
    this.highpassCutoff.follow(highpassOctaves, frames);
    this.lowpassCutoff.follow(lowpassOctaves, frames);
    this.highpassPeak.advance(frames);
    this.lowpassPeak.advance(frames);
    if (!lateShare.isMoving) {
      this.run(lateShare.value === 1 ? this.late : this.early, signal, frames);
      return;
    }
    for (let at = 0; at < 2 * frames; at++) lateSignal[at] = signal[at];
    this.run(this.early, signal, frames);
    this.run(this.late, lateSignal, frames);
    const from = lateShare.value;
    lateShare.advance(frames);
    const slope = (lateShare.value - from) / (2 * frames);
    for (let at = 0; at < 2 * frames; at++) {
      signal[at] += (from + slope * at) * (lateSignal[at] - signal[at]);
    }
  }

  run({ highpass, lowpass, makeUpGain }, signal, frames) {
    highpass.setPeak(this.highpassPeak);
    lowpass.setPeak(this.lowpassPeak);
    for (let at = 0; at < 2 * frames; at++) {
      highpass.step(signal, this.highpassCutoff.paces, at);
      lowpass.step(signal, this.lowpassCutoff.paces, at);
      signal[at] *= makeUpGain;
    }
  }
}
