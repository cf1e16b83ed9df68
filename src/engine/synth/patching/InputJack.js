import { Signal } from './Signal.js';
import { Splice } from './Splice.js';

/** The delay of a cable that closes a loop. No block may be longer while there is one. */
export const LOOP_FRAMES = 8;

/** An input of the patch panel: it carries its cable's signal, or `normal` when it has none. */
export class InputJack {
  outputs = { signal: new Signal() };
  /** Stands in for the source while that is delayed or being faded in. */
  copy = new Signal();
  delayLine = new Float64Array(LOOP_FRAMES);
  delayPosition = 0;
  isDelayed = false;

  /** A trigger or clock input changes source at once, because a fade would make it fire late. */
  constructor(sampleRate, normal, { isLogic = false } = {}) {
    this.normal = normal;
    this.source = normal;
    this.isLogic = isLogic;
    this.splice = new Splice(sampleRate);
    this.copy.finish(false);
  }

  get inputs() {
    return { source: this.source };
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
  }

  setDelayed(isDelayed) {
    if (isDelayed === this.isDelayed) return;
    this.isDelayed = isDelayed;
    this.delayLine.fill(this.splice.lastValue);
    if (!this.isLogic) this.splice.start();
  }

  reset() {
    this.splice.reset();
    this.delayLine.fill(0);
    this.outputs.signal.passOn(this.copy);
  }

  render(frames) {
    const { signal } = this.outputs;
    const needsCopy = this.isDelayed || this.splice.isFading;
    if (needsCopy) this.writeCopy(frames);
    signal.passOn(needsCopy ? this.copy : this.source);
    this.splice.process(signal.values, frames);
  }

  writeCopy(frames) {
    const { values } = this.copy;
    if (this.isDelayed) {
      for (let frame = 0; frame < frames; frame++) {
        values[frame] = this.delayLine[(this.delayPosition + frame) % LOOP_FRAMES];
      }
    } else {
      const source = this.source.read();
      for (let frame = 0; frame < frames; frame++) values[frame] = source[frame];
    }
  }

  /** Ends a block of a delayed jack: what its source has just played is heard next time round. */
  feedDelay(frames) {
    this.outputs.signal.read();
    const source = this.source.read();
    for (let frame = 0; frame < frames; frame++) {
      this.delayLine[(this.delayPosition + frame) % LOOP_FRAMES] = source[frame];
    }
    this.delayPosition = (this.delayPosition + frames) % LOOP_FRAMES;
  }
}
