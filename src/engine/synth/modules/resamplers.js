import { BLOCK_FRAMES } from '../../block.js';
import { HalfBand } from '../../dsp/HalfBand.js';
import { Signal } from '../patching/Signal.js';

/** Takes a jack's signal into the audio path, which runs at twice the rate. */
export class Upsampler {
  outputs = { doubled: Signal.doubled() };
  halfBand = new HalfBand();
  wasZero = true;

  constructor({ signal }) {
    this.inputs = { signal };
  }

  reset() {
    this.halfBand.reset();
    this.wasZero = true;
  }

  render(frames) {
    const { signal } = this.inputs;
    const { doubled } = this.outputs;
    const volts = signal.read();
    const isIdle = signal.isZero && this.wasZero;
    if (isIdle) doubled.values[0] = 0;
    else this.halfBand.upsample(volts, doubled.values, frames);
    doubled.finish(isIdle);
    this.wasZero = signal.isZero && Math.abs(doubled.values[2 * frames - 1]) < 1e-15;
  }
}

/** Brings a signal of the audio path out to a jack. */
export class Downsampler {
  outputs = { signal: new Signal() };
  halfBand = new HalfBand();
  scratch = new Float64Array(2 * BLOCK_FRAMES);

  constructor({ doubled }) {
    this.inputs = { doubled };
  }

  reset() {
    this.halfBand.reset();
  }

  render(frames) {
    const volts = this.inputs.doubled.read();
    for (let at = 0; at < 2 * frames; at++) this.scratch[at] = volts[at];
    this.halfBand.downsample(this.scratch, this.outputs.signal.values, frames);
    this.outputs.signal.finish(false);
  }
}
