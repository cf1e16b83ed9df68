import { CONTROL_IDS, CONTROLS } from '../../../constants/controls.js';
import { Potentiometer } from './Potentiometer.js';
import { TriggerSwitch } from './TriggerSwitch.js';

/** Everything that is set from outside the circuit. Modules ask it for the controls they need. */
export class Panel {
  listeners = new Map(CONTROL_IDS.map((id) => [id, []]));
  signals = [];
  knobs = [];
  switches = [];

  constructor(rack, sampleRate) {
    this.rack = rack;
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
    return knob.outputs.signal;
  }

  addKnob(seconds) {
    const knob = this.add(new Potentiometer(this.sampleRate, seconds));
    this.knobs.push(knob);
    return knob;
  }

  addSwitch() {
    const contact = this.add(new TriggerSwitch());
    this.switches.push(contact);
    return contact;
  }

  add(part) {
    this.signals.push(this.rack.add(part).signal);
    return part;
  }

  setControl(controlId, position) {
    const value = CONTROLS[controlId].range.toValue(position);
    const listeners = this.listeners.get(controlId);
    for (let at = 0; at < listeners.length; at++) listeners[at](value, position);
  }

  skipFades() {
    for (let at = 0; at < this.knobs.length; at++) this.knobs[at].skipFade();
  }

  /** Keeps every setting, as if it had always been so. */
  reset() {
    this.skipFades();
    for (let at = 0; at < this.switches.length; at++) this.switches[at].forgetOpening();
  }

  /** Moves every knob and switch on, whether or not a module will read it in this block. */
  update() {
    const { signals } = this;
    for (let at = 0; at < signals.length; at++) signals[at].update();
  }
}
