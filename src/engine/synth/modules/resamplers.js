import { HalfBand } from '../../dsp/HalfBand.js';
import { Signal } from '../patching/Signal.js';

const RUNG_OUT_VOLTS = 1e-15;

/** Takes a jack's signal into the audio path, which runs at twice the rate. */
export class Upsampler {
  outputs = { doubled: new Signal(2) };
  halfBand = new HalfBand();
  hasRungOut = true;

  constructor({ signal }) {
    this.inputs = { signal };
  }

  reset() {
    this.halfBand.reset();
    this.hasRungOut = true;
  }

  render(frames) {
    const { signal } = this.inputs;
    const { doubled } = this.outputs;
    const volts = signal.read();
    const isIdle = signal.isZero && this.hasRungOut;
    if (isIdle) doubled.values[0] = 0;
    else this.halfBand.upsample(volts, doubled.values, frames);
    doubled.finish(isIdle);
    this.hasRungOut = signal.isZero && Math.abs(doubled.values[2 * frames - 1]) < RUNG_OUT_VOLTS;
  }
}

/** Brings a signal of the audio path out to a jack. */
export class Downsampler {
  outputs = { signal: new Signal() };
  halfBand = new HalfBand();

  constructor({ doubled }) {
    this.inputs = { doubled };
  }

  reset() {
    this.halfBand.reset();
  }

  render(frames) {
    this.halfBand.downsample(this.inputs.doubled.read(), this.outputs.signal.values, frames);
    this.outputs.signal.finish(false);
  }
}
