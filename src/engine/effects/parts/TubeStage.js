// A valve idles off the centre of its curve, so one half of a wave flattens before the other.
// That is where its even harmonics come from.
const BIAS = 0.5;

const curve = (x) => x / Math.sqrt(1 + x * x);
const IDLE_OUTPUT = curve(BIAS);

/** Half the height of what comes out for a wave of this peak. */
export const swingFor = (peak) => (curve(BIAS + peak) - curve(BIAS - peak)) / 2;

/** One side of the tube. */
export class TubeStage {
  constructor() {
    this.reset();
  }

  reset() {
    this.lastInput = BIAS;
  }

  process(signal, drives, levels, frames) {
    let { lastInput } = this;
    let lastRoot = Math.sqrt(1 + lastInput * lastInput);
    for (let frame = 0; frame < frames; frame++) {
      const input = signal[frame] * drives[frame] + BIAS;
      const root = Math.sqrt(1 + input * input);
      signal[frame] = ((input + lastInput) / (root + lastRoot) - IDLE_OUTPUT) * levels[frame];
      lastInput = input;
      lastRoot = root;
    }
    this.lastInput = lastInput;
  }
}
