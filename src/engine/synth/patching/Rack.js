import memoize from 'lodash/memoize.js';

/** The delay of a cable that closes a loop, and so the most that the loop can render at a time. */
export const LOOP_FRAMES = 8;

// Counting starts over while the count is still a small integer, which engines never box.
const TICK_MASK = 2 ** 30 - 1;
const NEVER = -2;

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

class Slot {
  constructor(rack, module) {
    this.rack = rack;
    this.module = module;
    this.lastBlock = NEVER;
    this.follow(rack.block);
  }

  get hasRendered() {
    return this.renderedTick === this.span.tick;
  }

  /** How many frames into this module's outputs the module that is reading them starts. */
  get readerOffset() {
    return this.rack.reader.start - this.span.start;
  }

  follow(span) {
    this.span = span;
    this.renderedTick = NEVER;
  }

  renderOnce() {
    if (this.hasRendered) return;
    const { rack, span } = this;
    const { reader } = rack;
    const isResuming = rack.block.tick - this.lastBlock > 1;
    this.lastBlock = rack.block.tick;
    this.renderedTick = span.tick;
    rack.reader = span;
    this.module.render(span.frames, isResuming);
    rack.reader = reader;
  }
}

/**
 * Holds the modules. Each has this shape:
 *
 *   inputs, outputs              Signals by name
 *   render(frames, isResuming)   reads the inputs that it needs, and writes its outputs;
 *                                `isResuming` says that it was not run in the last block
 *   reset()                      forgets what it has played; left out if it remembers nothing
 *
 * A module renders when one of its outputs is first read. So modules run in cable order, and one
 * that nothing reads is not run. Those that hear a loop of cables render a short slice at a time.
 * The rest render the whole block at once, which halves the cost of a loop.
 *
 * Each module's loop over frames has a method to itself. Node 20 can leave a method that both
 * reads signals and loops half compiled for good, and then it makes garbage on every call.
 */
export class Rack {
  slots = [];
  block = new Span();
  slice = new Span();
  reader = this.slice;

  /** Returns the module's outputs. */
  add(module) {
    const slot = new Slot(this, module);
    for (const output of Object.values(module.outputs)) output.slot = slot;
    this.slots.push(slot);
    return module.outputs;
  }

  /** Has a Set of modules, which must break every loop, and all that they feed render in slices. */
  sliceFrom(modules) {
    const isSliced = memoize(
      (module) =>
        modules.has(module) ||
        Object.values(module.inputs).some(({ slot }) => slot !== null && isSliced(slot.module))
    );
    for (const slot of this.slots) slot.follow(isSliced(slot.module) ? this.slice : this.block);
  }

  reset() {
    for (const slot of this.slots) {
      slot.lastBlock = NEVER;
      slot.module.reset?.();
    }
  }
}
