import { CONTROL_IDS, CONTROLS } from '../../../constants/controls.js';
import { Knob } from './Knob.js';
import { TriggerSwitch } from './TriggerSwitch.js';

/** Everything that is set from outside the circuit. Modules ask it for the controls they need. */
export class Panel {
  listeners = new Map(CONTROL_IDS.map((id) => [id, []]));
  parts = [];

  constructor(sampleRate) {
    this.sampleRate = sampleRate;
  }

  /** Calls `listener(value, position)` whenever the control is set. The value is in real units. */
  watch(controlId, listener) {
    this.listeners.get(controlId).push(listener);
  }

  /** The control as a signal that never jumps, in real units or whatever `convert` makes of them. */
  smoothed(controlId, convert = (value) => value) {
    const knob = this.addKnob();
    this.watch(controlId, (value) => knob.set(convert(value)));
    return knob.signal;
  }

  addKnob(seconds) {
    const knob = new Knob(this.sampleRate, seconds);
    this.parts.push(knob);
    return knob;
  }

  addSwitch() {
    const triggerSwitch = new TriggerSwitch();
    this.parts.push(triggerSwitch);
    return triggerSwitch;
  }

  setControl(controlId, position) {
    const value = CONTROLS[controlId].range.toValue(position);
    const listeners = this.listeners.get(controlId);
    for (let at = 0; at < listeners.length; at++) listeners[at](value, position);
  }

  reset() {
    for (const part of this.parts) part.reset();
  }

  /** Returns whether anything moved. */
  render(frames) {
    let hasMoved = false;
    for (let at = 0; at < this.parts.length; at++) {
      if (this.parts[at].signal.isResting) continue;
      this.parts[at].render(frames);
      hasMoved = true;
    }
    return hasMoved;
  }
}
