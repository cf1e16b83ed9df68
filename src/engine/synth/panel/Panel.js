import { CONTROL_IDS, CONTROLS } from '../../../constants/controls.js';
import { boxed } from '../../dsp/boxed.js';
import { Potentiometer } from './Potentiometer.js';
import { TriggerSwitch } from './TriggerSwitch.js';

/** Everything that is set from outside the circuit. Modules ask it for the controls they need. */
export class Panel {
  watchers = new Map(CONTROL_IDS.map((id) => [id, []]));
  signals = [];
  knobs = [];
  switches = [];

  constructor(rack, sampleRate) {
    this.rack = rack;
    this.sampleRate = sampleRate;
  }

  /**
   * Calls `listener` whenever the control is set, with its value in real units or with what
   * `convert(value, position)` makes of that. All arithmetic belongs in `convert`: see boxed.js.
   */
  watch(controlId, listener, convert = (value) => value) {
    this.watchers.get(controlId).push({ listener, convert });
  }

  /** The same, as a signal that never jumps. */
  smoothed(controlId, convert) {
    const knob = this.addKnob();
    this.watch(controlId, (value) => knob.set(value), convert);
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

  prepareSetting(controlId, position) {
    const value = CONTROLS[controlId].range.toValue(position);
    const converted = this.watchers.get(controlId).map(({ convert }) => convert(value, position));
    return { controlId, values: boxed(converted) };
  }

  applySetting({ controlId, values }) {
    const watchers = this.watchers.get(controlId);
    for (let at = 0; at < watchers.length; at++) watchers[at].listener(values[at]);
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
