import { createBlock } from '../../block.js';
import { Signal } from '../patching/Signal.js';

const VOLTS_AT_FULL_SCALE = 2.5;

/** Turns the drum parts into a voltage. `samples` is set to their sum before each block. */
export class DrumBus {
  inputs = {};
  outputs = { signal: new Signal() };
  samples = createBlock();

  render(frames) {
    const { samples } = this;
    const volts = this.outputs.signal.values;
    for (let frame = 0; frame < frames; frame++)
      volts[frame] = VOLTS_AT_FULL_SCALE * samples[frame];
    this.outputs.signal.finish(false);
  }
}
