class Slot {
  renderedBlock = -1;

  constructor(rack, module) {
    this.rack = rack;
    this.module = module;
  }

  get hasRendered() {
    return this.renderedBlock === this.rack.block;
  }

  renderOnce() {
    if (this.hasRendered) return;
    this.renderedBlock = this.rack.block;
    this.module.render(this.rack.frames);
  }
}

// Counting starts over while the count is still a small integer, which engines never box.
const BLOCK_COUNT_MASK = 2 ** 30 - 1;

/**
 * Holds the modules. Each has this shape:
 *
 *   inputs, outputs   Signals by name
 *   render(frames)    reads the inputs that it needs, and writes its outputs
 *   reset()           forgets what it has played; left out if it remembers nothing
 *
 * A module renders when one of its outputs is first read in a block. So modules run in cable
 * order, and one that nothing reads is not run.
 */
export class Rack {
  modules = [];
  block = 0;
  frames = 0;

  /** Returns the module's outputs. */
  add(module) {
    const slot = new Slot(this, module);
    for (const output of Object.values(module.outputs)) output.slot = slot;
    this.modules.push(module);
    return module.outputs;
  }

  startBlock(frames) {
    this.block = (this.block + 1) & BLOCK_COUNT_MASK;
    this.frames = frames;
  }

  reset() {
    for (const module of this.modules) module.reset?.();
  }
}
