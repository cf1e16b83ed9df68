import { BlockRamp } from '../../dsp/BlockRamp.js';
import { Signal } from '../patching/Signal.js';

// Long enough to make no click, and short enough for a sequenced change to land with its note.
const TURN_SECONDS = 0.01;

/** A knob or other value set from outside, as a signal that slides to each new setting. */
export class Potentiometer {
  inputs = {};
  outputs = { signal: new Signal() };

  constructor(sampleRate, seconds = TURN_SECONDS) {
    this.ramp = new BlockRamp(sampleRate, { seconds });
  }

  set(value) {
    this.ramp.moveTo(value);
    this.outputs.signal.isResting = this.ramp.isSettled;
  }

  skipFade() {
    this.ramp.jumpToTarget();
  }

  render(frames) {
    const { signal } = this.outputs;
    signal.values = this.ramp.render(frames);
    signal.isSteady = this.ramp.isSettled;
    signal.isResting = this.ramp.isSettled;
  }
}
