import { filterSpeed } from '../../dsp/conversions.js';
import { DENORMAL_GUARD } from '../../dsp/denormals.js';
import { Signal } from '../patching/Signal.js';

/** Two resistor-and-capacitor stages on one knob, which keep what is below or above the cutoff. */
export class CutFilter {
  outputs = { signal: new Signal() };

  /** `keeps` is 'below' or 'above'. */
  constructor(panel, { signal }, { controlId, keeps }) {
    // The trapezoidal rule's share for half a frame, which stays true at high cutoffs.
    const toShare = (hertz) => 1 / (1 + 1 / filterSpeed(hertz, panel.sampleRate));
    this.inputs = { signal, share: panel.smoothed(controlId, toShare) };
    this.keepsBelow = keeps === 'below';
    this.reset();
  }

  reset() {
    this.firstVolts = 0;
    this.secondVolts = 0;
  }

  render(frames) {
    this.filter(this.inputs.signal.read(), this.inputs.share.read(), frames);
    this.outputs.signal.finish(false);
  }

  filter(input, shares, frames) {
    const output = this.outputs.signal.values;
    const { keepsBelow } = this;
    let { firstVolts, secondVolts } = this;
    for (let frame = 0; frame < frames; frame++) {
      const firstLow = firstVolts + shares[frame] * (input[frame] + DENORMAL_GUARD - firstVolts);
      const first = keepsBelow ? firstLow : input[frame] - firstLow;
      const secondLow = secondVolts + shares[frame] * (first - secondVolts);
      output[frame] = keepsBelow ? secondLow : first - secondLow;
      firstVolts = 2 * firstLow - firstVolts;
      secondVolts = 2 * secondLow - secondVolts + DENORMAL_GUARD;
    }
    this.firstVolts = firstVolts;
    this.secondVolts = secondVolts;
  }
}
