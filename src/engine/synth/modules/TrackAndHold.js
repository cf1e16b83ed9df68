import { Signal } from '../patching/Signal.js';

/** A switch and a capacitor: it follows its input, and keeps the last voltage while `hold` is 1. */
export class TrackAndHold {
  outputs = { held: new Signal() };
  volts = 0;

  constructor({ signal, hold }) {
    this.inputs = { signal, hold };
  }

  reset() {
    this.volts = 0;
  }

  render(frames) {
    const { signal, hold } = this.inputs;
    const signalVolts = signal.read();
    const holds = hold.read();
    const isSteady = hold.isSteady && (holds[0] === 1 || signal.isSteady);
    this.track(signalVolts, holds, isSteady ? 1 : frames);
    this.outputs.held.finish(isSteady);
  }

  track(signalVolts, holds, frames) {
    const held = this.outputs.held.values;
    for (let frame = 0; frame < frames; frame++) {
      if (holds[frame] === 0) this.volts = signalVolts[frame];
      held[frame] = this.volts;
    }
  }
}
