import { Slot } from './Slot.js';

/** The delay of a cable that closes a loop, and so the most that the loop can render at a time. */
export const LOOP_FRAMES = 8;

// Counting starts over while the count is still a small integer, which engines never box.
const TICK_MASK = 2 ** 30 - 1;

/** The stretch of the block that a group of modules is rendering. */
class Span {
  tick = 0;
  start = 0;
  frames = 0;

  moveTo(start, frames) {
    this.tick = (this.tick + 1) & TICK_MASK;
    this.start = start;
    this.frames = frames;
  }
}

/**
 * Holds the modules. Each has this shape:
 *
 *   inputs, outputs      Signals by name
 *   render(frames)       reads the inputs that it needs, and writes its outputs
 *   reset(blockNumber)   forgets what it has played; left out if it remembers nothing
 *
 * A module renders when one of its outputs is first read. So modules run in cable order, and one
 * that nothing reads is not run. Those that hear a loop of cables render a short slice at a time.
 * The rest render the whole block at once, which halves the cost of a loop.
 *
 * Each module's loop over frames has a method to itself. Node 20 can leave a method that both
 * reads signals and loops half compiled for good, and then it makes garbage on every call.
 * Some loops take a second count, such as `knobFrames`. It is 1 while those inputs are steady, so
 * that they are read once and not on every frame.
 */
export class Rack {
  slots = [];
  block = new Span();
  slice = new Span();
  /** The span of the module that is rendering now. */
  reader = this.slice;
  isProbing = false;
  /** Counts the blocks that make sound, and not those that only keep time. */
  blockNumber = 0;

  /** Returns the module's outputs. */
  add(module) {
    const slot = new Slot(this, module);
    for (const output of Object.values(module.outputs)) output.slot = slot;
    this.slots.push(slot);
    return module.outputs;
  }

  countBlock() {
    this.blockNumber = (this.blockNumber + 1) & TICK_MASK;
  }

  /** Reads a signal only to show it. Call it after all that the sound needs has been read. */
  probe(signal) {
    this.isProbing = true;
    const values = signal.read();
    this.isProbing = false;
    return values;
  }

  reset() {
    this.blockNumber = 0;
    for (let at = 0; at < this.slots.length; at++) this.slots[at].reset();
  }
}
