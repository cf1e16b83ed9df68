import { Signal } from '../patching/Signal.js';
import { RAIL_VOLTS } from '../volts.js';

// The curve x - x³/3 goes flat at x = 1, where it has reached two thirds.
const FLAT_VOLTS = 1.5 * RAIL_VOLTS;

/** A gain stage that bends smoothly into its supply rails. */
export class OpAmp {
  outputs = { signal: new Signal() };

  constructor({ signal, gain }) {
    this.inputs = { signal, gain };
  }

  render(frames) {
    this.amplify(this.inputs.signal.read(), this.inputs.gain.read(), frames);
    this.outputs.signal.finish(false);
  }

  amplify(input, gain, frames) {
    const output = this.outputs.signal.values;
    for (let frame = 0; frame < frames; frame++) {
      const drive = Math.min(Math.max((gain[frame] * input[frame]) / FLAT_VOLTS, -1), 1);
      output[frame] = FLAT_VOLTS * drive * (1 - (drive * drive) / 3);
    }
  }
}
