import { BLOCK_FRAMES, createBlock } from '../block.js';
import { Ramp } from './Ramp.js';

/**
 * A Ramp that hands out a value for every frame of a block, and does no work while it rests.
 * One that `isLogarithmic` moves by equal ratios, as a frequency should.
 */
export class BlockRamp {
  constructor(sampleRate, { seconds, isLogarithmic = false } = {}) {
    this.ramp = new Ramp(sampleRate, 0, seconds);
    this.isLogarithmic = isLogarithmic;
    this.values = createBlock();
    this.isSettled = false;
  }

  moveTo(target) {
    this.ramp.moveTo(this.isLogarithmic ? Math.log(target) : target);
    if (this.ramp.isMoving) this.isSettled = false;
  }

  jumpToTarget() {
    this.ramp.jumpToTarget();
  }

  /** The values of the next `frames` frames. The caller must not change them. */
  render(frames) {
    if (!this.isSettled) this.refill(frames);
    return this.values;
  }

  refill(frames) {
    const { ramp, values, isLogarithmic } = this;
    this.isSettled = !ramp.isMoving;
    const count = this.isSettled ? BLOCK_FRAMES : frames;
    for (let frame = 0; frame < count; frame++) {
      ramp.advance(1);
      values[frame] = isLogarithmic ? Math.exp(ramp.value) : ramp.value;
    }
  }
}
