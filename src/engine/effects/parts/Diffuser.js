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
    for (let stage = 0; stage < this.stages.length; stage++) this.stages[stage].line.reset();
  }

  process(signal, frames) {
    for (let stage = 0; stage < this.stages.length; stage++) {
      const { line, delayFrames } = this.stages[stage];
      for (let frame = 0; frame < frames; frame++) {
        const delayed = line.read(frame - delayFrames);
        const stored = signal[frame] + SMEAR * delayed;
        line.write(frame, stored);
        signal[frame] = delayed - SMEAR * stored;
      }
      line.advance(frames);
    }
  }
}
