import { BLOCK_FRAMES } from '../../block.js';

/** What one wire carries during the block being rendered. */
export class Signal {
  /** Every value is the same, so a reader may work from the first alone. */
  isSteady = true;

  /** Nothing but a call to one of the voice's setters can change it. */
  isResting = false;

  /** Where the module that writes it sits in the rack. The panel's signals have none. */
  slot = null;

  constructor(length = BLOCK_FRAMES) {
    this.values = new Float64Array(length);
  }

  /** The audio path has two values a frame. */
  static doubled() {
    return new Signal(2 * BLOCK_FRAMES);
  }

  static constant(value, length) {
    const signal = new Signal(length);
    signal.values.fill(value);
    signal.isResting = true;
    return signal;
  }

  /** This block's values. Reading runs the module behind them, so read before using the flags. */
  read() {
    if (this.slot !== null) this.slot.renderOnce();
    return this.values;
  }

  /** The values are this block's, because something has read them or the panel writes them. */
  get isCurrent() {
    return this.slot === null || this.slot.hasRendered;
  }

  get isZero() {
    return this.isSteady && this.values[0] === 0;
  }

  /** Gives zeros in its place while its level knob is at zero, so that its module is not run. */
  unlessMutedBy(level) {
    return level.isZero ? NO_VOLTS : this;
  }

  /** Ends a write. The writer of a steady signal need only have written the first value. */
  finish(isSteady) {
    const { values } = this;
    const isFilled = this.isSteady && values[0] === values[1];
    if (isSteady && !isFilled) {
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
export const NO_VOLTS = Signal.constant(0, 2 * BLOCK_FRAMES);
