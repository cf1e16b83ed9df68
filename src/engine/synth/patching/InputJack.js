import { createBlock } from '../../block.js';
import { copyValues } from '../../dsp/copyValues.js';
import { LOOP_FRAMES } from './Rack.js';
import { Signal } from './Signal.js';
import { Splice } from './Splice.js';

/** An input of the patch panel: it carries its cable's signal, or `normal` when it has none. */
export class InputJack {
  outputs = { signal: new Signal() };
  /** Stands in for the source while that is delayed or being faded in. */
  copy = createBlock();
  delayLine = new Float64Array(LOOP_FRAMES);
  isDelayed = false;
  cable = null;

  /** A trigger or clock input changes source at once, because a fade would make it fire late. */
  constructor(sampleRate, normal, { isLogic = false } = {}) {
    this.inputs = { normal };
    this.normal = normal;
    this.source = normal;
    this.isLogic = isLogic;
    this.splice = new Splice(sampleRate);
  }

  get slot() {
    return this.outputs.signal.slot;
  }

  get hasCable() {
    return this.source !== this.normal;
  }

  /** It will go on carrying what it carried last, until one of the voice's setters is called. */
  get isResting() {
    return this.source.isResting && this.outputs.signal.values === this.source.values;
  }

  connect(source) {
    if (source !== this.source && !this.isLogic) this.splice.start();
    this.source = source;
    this.slot.inputs[0] = source;
  }

  setDelayed(isDelayed) {
    if (isDelayed === this.isDelayed) return;
    this.isDelayed = isDelayed;
    // `fill` would box the number.
    for (let at = 0; at < LOOP_FRAMES; at++) this.delayLine[at] = this.splice.lastValue;
    if (!this.isLogic) this.splice.start();
  }

  reset() {
    this.splice.reset();
    this.delayLine.fill(0);
    this.outputs.signal.values = this.copy;
  }

  render(frames) {
    const { signal } = this.outputs;
    if (this.isDelayed || this.splice.isFading) this.passOnCopy(frames);
    else signal.passOn(this.source);
    this.splice.process(signal.values, frames);
  }

  passOnCopy(frames) {
    copyValues(this.isDelayed ? this.delayLine : this.source.read(), 0, this.copy, 0, frames);
    this.outputs.signal.values = this.copy;
    this.outputs.signal.finish(false);
  }

  /** Ends a slice of a delayed jack: what its source has just played joins the back of the line. */
  feedDelay(frames) {
    this.outputs.signal.update();
    const waiting = LOOP_FRAMES - frames;
    copyValues(this.delayLine, frames, this.delayLine, 0, waiting);
    copyValues(this.source.read(), 0, this.delayLine, waiting, frames);
  }
}
