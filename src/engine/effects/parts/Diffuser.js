import { DelayLine } from './DelayLine.js';

const SMEAR = 0.65;

/** Schroeder all-pass filters in a row. They smear a click into a burst of the same tone. */
export class Diffuser {
  constructor(sampleRate, delaysMs) {
    this.stages = delaysMs.map((ms) => {
      const delayFrames = Math.round((ms / 1000) * sampleRate);
      return { delayFrames, line: new DelayLine(delayFrames) };
    });
  }

  reset() {
    for (let stage = 0; stage < this.stages.length; stage++) this.stages[stage].line.wipe();
  }

  process(signal, frames) {
    for (let stage = 0; stage < this.stages.length; stage++) {
      const { line, delayFrames } = this.stages[stage];
      const { samples, mask, blockStart } = line;
      for (let frame = 0; frame < frames; frame++) {
        const delayed = samples[(blockStart + frame - delayFrames) & mask];
        const stored = signal[frame] + SMEAR * delayed;
        samples[(blockStart + frame) & mask] = stored;
        signal[frame] = delayed - SMEAR * stored;
      }
      line.advance(frames);
    }
  }
}
