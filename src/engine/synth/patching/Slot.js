const NEVER = -1;

/** One module's place in the rack: what feeds it, and when it last ran. */
export class Slot {
  /** The module is an input jack whose cable closes a loop. */
  isDelayed = false;

  /** The search in loops.js has been here. */
  isVisited = false;

  constructor(rack, module) {
    this.rack = rack;
    this.module = module;
    // Looked up once: among so many kinds of module, finding it each time is slow.
    this.render = module.render;
    this.inputs = Object.values(module.inputs);
    this.lastNeededBlock = 0;
    this.follow(rack.block);
  }

  get hasRendered() {
    return this.renderedTick === this.span.tick;
  }

  /** It hears a loop of cables. */
  get isSliced() {
    return this.span === this.rack.slice;
  }

  /** How many frames into this module's outputs the module that is reading them starts. */
  get readerOffset() {
    return this.rack.reader.start - this.span.start;
  }

  /** `span` is the rack's `block` or its `slice`. */
  follow(span) {
    this.span = span;
    this.renderedTick = NEVER;
  }

  reset() {
    this.lastNeededBlock = 0;
    this.renderedTick = NEVER;
    this.module.reset?.(0);
  }

  renderOnce() {
    if (this.hasRendered) return;
    const { rack, span } = this;
    const { reader } = rack;
    if (!rack.isProbing) this.markNeeded(rack.blockNumber);
    this.renderedTick = span.tick;
    rack.reader = span;
    this.render.call(this.module, span.frames);
    rack.reader = reader;
  }

  /** After a pause a module starts afresh, so it cannot matter whether the scope ran it meanwhile. */
  markNeeded(blockNumber) {
    if (blockNumber - this.lastNeededBlock > 1) this.module.reset?.(blockNumber);
    this.lastNeededBlock = blockNumber;
  }
}
