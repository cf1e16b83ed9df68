import { BLOCK_FRAMES } from '../../block.js';
import { copyValues } from '../../dsp/copyValues.js';
import { LOOP_FRAMES } from './Rack.js';

/** What one wire carries during the block being rendered. */
export class Signal {
  /** Every value is the same, so a reader may work from the first alone. */
  isSteady = true;

  /** Nothing but a call to one of the voice's setters can change it. */
  isResting = false;

  /** Where the module that writes it sits in the rack. A constant has none. */
  slot = null;

  /** Jacks carry one value a frame, and the audio path two. */
  constructor(valuesPerFrame = 1) {
    this.valuesPerFrame = valuesPerFrame;
    this.values = new Float64Array(valuesPerFrame * BLOCK_FRAMES);
    this.slice = new Float64Array(valuesPerFrame * LOOP_FRAMES);
  }

  static constant(value, valuesPerFrame) {
    const signal = new Signal(valuesPerFrame);
    signal.values.fill(value);
    signal.isResting = true;
    return signal;
  }

  get isZero() {
    return this.isSteady && this.values[0] === 0;
  }

  /** Runs the module behind it, if that has not run yet. The flags hold only after this. */
  update() {
    if (!this.isResting) this.slot.renderOnce();
  }

  /** Updates it, and returns its values from the first frame that the reader is rendering. */
  read() {
    this.update();
    const start = this.isSteady ? 0 : this.valuesPerFrame * this.slot.readerOffset;
    if (start === 0) return this.values;
    copyValues(this.values, start, this.slice, 0, this.slice.length);
    return this.slice;
  }

  /** Gives zeros in its place while its level knob is at zero, so that its module is not run. */
  unlessMutedBy(level) {
    return level.isZero ? NO_VOLTS : this;
  }

  /** Ends a write. The writer of a steady signal need only have written the first value. */
  finish(isSteady) {
    const { values } = this;
    const isFilledAlready = this.isSteady && values[0] === values[1];
    if (isSteady && !isFilledAlready) {
      for (let at = 1; at < values.length; at++) values[at] = values[0];
    }
    this.isSteady = isSteady;
  }

  /** Carries another signal in this block, without copying it. */
  passOn(source) {
    this.values = source.read();
    this.isSteady = source.isSteady;
  }
}

/** Long enough to stand in for a signal of either rate. */
export const NO_VOLTS = Signal.constant(0, 2);
