import { BLOCK_FRAMES } from '../../block.js';
import { HalfBand } from '../../dsp/HalfBand.js';

// A valve idles off the centre of its curve, so one half of a wave flattens before the other.
// That is where its even harmonics come from.
const BIAS = 0.5;

const curve = (x) => x / Math.sqrt(1 + x * x);
const IDLE_OUTPUT = curve(BIAS);

/** Half the height of what comes out for a wave of this peak. */
export const swingFor = (peak) => (curve(BIAS + peak) - curve(BIAS - peak)) / 2;

/**
 * One side of the tube. Bending a wave makes harmonics too high for the sample rate, which would
 * fold back as unrelated tones (aliases). So it bends at twice the rate and filters them out.
 */
export class TubeStage {
  constructor() {
    this.doubled = new Float64Array(2 * BLOCK_FRAMES);
    this.toDoubled = new HalfBand();
    this.fromDoubled = new HalfBand();
    this.reset();
  }

  reset() {
    this.toDoubled.reset();
    this.fromDoubled.reset();
    this.lastInput = BIAS;
  }

  process(signal, drives, levels, frames) {
    const { doubled } = this;
    for (let frame = 0; frame < frames; frame++) signal[frame] *= drives[frame];
    this.toDoubled.upsample(signal, doubled, frames);
    this.bend(doubled, 2 * frames);
    this.fromDoubled.downsample(doubled, signal, frames);
    for (let frame = 0; frame < frames; frame++) signal[frame] *= levels[frame];
  }

  /**
   * Takes the curve's average over the way from the last sample to this one, rather than its value
   * at one point, which weakens the aliases further (Parker, Zavalishin and Le Bivic, 2016).
   */
  bend(samples, count) {
    let { lastInput } = this;
    let lastRoot = Math.sqrt(1 + lastInput * lastInput);
    for (let at = 0; at < count; at++) {
      const input = samples[at] + BIAS;
      const root = Math.sqrt(1 + input * input);
      samples[at] = (input + lastInput) / (root + lastRoot) - IDLE_OUTPUT;
      lastInput = input;
      lastRoot = root;
    }
    this.lastInput = lastInput;
  }
}
