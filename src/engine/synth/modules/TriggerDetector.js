import { Signal } from '../patching/Signal.js';
import { LOGIC_HIGH_VOLTS, LOGIC_LOW_VOLTS } from '../volts.js';

/**
 * Reads a trigger or clock voltage. Its gate is 1 while that is low and 0 otherwise, but it may
 * open late, by a delay, and close late, by a hold.
 */
export class TriggerDetector {
  outputs = { gate: new Signal() };
  delayFrames = 0;
  holdFrames = 0;

  constructor({ trigger }) {
    this.inputs = { trigger };
    this.reset();
  }

  reset() {
    this.isFiring = false;
    this.isOpen = false;
    this.framesWaited = 0;
  }

  firesAt(volts, frame) {
    return volts[frame] < (this.isFiring ? LOGIC_HIGH_VOLTS : LOGIC_LOW_VOLTS);
  }

  render(frames) {
    const { trigger } = this.inputs;
    const volts = trigger.read();
    const isSteady = trigger.isSteady && this.firesAt(volts, 0) === this.isOpen;
    this.follow(volts, isSteady ? 1 : frames);
    this.outputs.gate.finish(isSteady);
  }

  follow(volts, frames) {
    const gate = this.outputs.gate.values;
    for (let frame = 0; frame < frames; frame++) {
      this.isFiring = this.firesAt(volts, frame);
      const waitFrames = this.isOpen ? this.holdFrames : this.delayFrames;
      if (this.isFiring !== this.isOpen && this.framesWaited < waitFrames) {
        this.framesWaited++;
      } else {
        this.isOpen = this.isFiring;
        this.framesWaited = 0;
      }
      gate[frame] = this.isOpen ? 1 : 0;
    }
  }
}
