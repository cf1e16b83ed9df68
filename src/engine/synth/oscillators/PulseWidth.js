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
    const { width } = this.outputs;
    const volts = narrowing.read();
    const knobWidths = knob.read();
    const isSteady = narrowing.isSteady && knob.isSteady;
    const count = isSteady ? 1 : frames;
    for (let frame = 0; frame < count; frame++) {
      const share = knobWidths[frame] - NARROWING_PER_VOLT * volts[frame];
      width.values[frame] = Math.min(Math.max(share, 0), 1);
    }
    width.finish(isSteady);
  }
}
