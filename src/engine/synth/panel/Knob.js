import { Ramp } from '../../dsp/Ramp.js';
import { Signal } from '../patching/Signal.js';

// Long enough to make no click, and short enough for a sequenced change to land with its note.
const TURN_SECONDS = 0.01;

/** A value set from outside, as a signal that slides to each new setting. */
export class Knob {
  signal = Signal.constant(0);

  constructor(sampleRate, seconds = TURN_SECONDS) {
    this.ramp = new Ramp(sampleRate, 0, seconds);
  }

  set(value) {
    if (value === this.ramp.target) return;
    this.ramp.moveTo(value);
    this.signal.isResting = false;
  }

  /** Jumps to the setting. */
  reset() {
    this.ramp.jumpToTarget();
  }

  render(frames) {
    const { ramp, signal } = this;
    signal.isResting = !ramp.isMoving;
    const count = signal.isResting ? 1 : frames;
    for (let frame = 0; frame < count; frame++) {
      ramp.advance(1);
      signal.values[frame] = ramp.value;
    }
    signal.finish(signal.isResting);
  }
}
