import { BLOCK_FRAMES } from '../../block.js';
import { HalfBand } from '../../dsp/HalfBand.js';

/** Takes the audio path's two samples a frame up to one for each of a filter's steps, and back. */
export class Oversampler {
  /** Each doubles the rate. */
  stages = [];

  constructor(stepsPerFrame) {
    for (let perFrame = 2; perFrame < stepsPerFrame; perFrame *= 2) {
      const doubled = new Float64Array(2 * perFrame * BLOCK_FRAMES);
      this.stages.push({ perFrame, doubled, up: new HalfBand(), down: new HalfBand() });
    }
  }

  /** A start from silence would be a jump, which a resonant filter rings on. */
  reset() {
    for (let at = 0; at < this.stages.length; at++) {
      this.stages[at].up.joinMidWave();
      this.stages[at].down.joinMidWave();
    }
  }

  /** Returns the samples to filter in place. */
  raise(signal, frames) {
    let samples = signal;
    for (let at = 0; at < this.stages.length; at++) {
      const { perFrame, doubled, up } = this.stages[at];
      up.upsample(samples, doubled, perFrame * frames);
      samples = doubled;
    }
    return samples;
  }

  /** Brings what `raise` returned back into `signal`. */
  lower(signal, frames) {
    const { stages } = this;
    for (let at = stages.length - 1; at >= 0; at--) {
      const { perFrame, doubled, down } = stages[at];
      down.downsample(doubled, at === 0 ? signal : stages[at - 1].doubled, perFrame * frames);
    }
  }
}
