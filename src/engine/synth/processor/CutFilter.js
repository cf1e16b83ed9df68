import { Signal } from '../patching/Signal.js';

// Keeps a fading signal from reaching the tiny numbers that processors handle very slowly.
const DENORMAL_GUARD = 1e-20;

/** A two-pole filter with no peak (Butterworth), giving what is below and above its cutoff. */
export class CutFilter {
  outputs = { below: new Signal(), above: new Signal() };

  constructor(panel, { signal }, controlId) {
    const toPace = (hertz) => Math.tan((Math.PI * hertz) / panel.sampleRate);
    this.inputs = { signal, pace: panel.smoothed(controlId, toPace) };
    this.reset();
  }

  reset() {
    this.firstCharge = 0;
    this.secondCharge = 0;
  }

  // Two trapezoidal integrators in a loop (Zavalishin, "The Art of VA Filter Design").
  render(frames) {
    const input = this.inputs.signal.read();
    const paces = this.inputs.pace.read();
    const { below, above } = this.outputs;
    let { firstCharge, secondCharge } = this;
    for (let frame = 0; frame < frames; frame++) {
      const pace = paces[frame];
      const feedback = (Math.SQRT2 + pace) * firstCharge + secondCharge;
      const high = (input[frame] + DENORMAL_GUARD - feedback) / (1 + pace * (Math.SQRT2 + pace));
      const band = firstCharge + pace * high;
      const low = secondCharge + pace * band;
      firstCharge = band + pace * high;
      secondCharge = low + pace * band;
      above.values[frame] = high;
      below.values[frame] = low;
    }
    this.firstCharge = firstCharge;
    this.secondCharge = secondCharge;
    below.finish(false);
    above.finish(false);
  }
}
