import { BLOCK_FRAMES, createBlock } from './block.js';

/**
 * Serves any number of frames from whole blocks, so the samples do not depend on the size of the
 * device's buffer. `renderBlock` fills `left` and `right`.
 */
export class BlockQueue {
  constructor(renderBlock) {
    this.renderBlock = renderBlock;
    this.left = createBlock();
    this.right = createBlock();
    this.framesServed = BLOCK_FRAMES;
  }

  read(outLeft, outRight, frames) {
    const { left, right } = this;
    for (let done = 0; done < frames;) {
      if (this.framesServed === BLOCK_FRAMES) {
        this.renderBlock(left, right);
        this.framesServed = 0;
      }
      const count = Math.min(frames - done, BLOCK_FRAMES - this.framesServed);
      // A loop turns samples into the device's 32-bit floats faster than `set` does.
      for (let frame = 0, from = this.framesServed; frame < count; frame++, from++) {
        outLeft[done + frame] = left[from];
        outRight[done + frame] = right[from];
      }
      this.framesServed += count;
      done += count;
    }
  }
}
