import { Signal } from '../patching/Signal.js';

const NARROWING_PER_VOLT = 0.08;

/** Oscillator 1's pulse width as a share of its cycle, from the knob and the jack. */
export class PulseWidth {
  outputs = { width: new Signal() };

  constructor(panel, { narrowing }) {
    this.inputs = { narrowing, knob: panel.smoothed('osc1PulseWidth', (percent) => percent / 100) };
  }

  render(frames) {
    const { narrowing, knob } = this.inputs;
    const volts = narrowing.read();
    const isSteady = narrowing.isSteady && knob.isSteady;
    this.narrow(knob.read(), volts, isSteady ? 1 : frames);
    this.outputs.width.finish(isSteady);
  }

  narrow(knobWidths, volts, frames) {
    const widths = this.outputs.width.values;
    for (let frame = 0; frame < frames; frame++) {
      const width = knobWidths[frame] - NARROWING_PER_VOLT * volts[frame];
      widths[frame] = Math.min(Math.max(width, 0), 1);
    }
  }
}
