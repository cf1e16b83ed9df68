import times from 'lodash/times.js';
import { noteToHertz } from '../../../utils/notes.js';
import { boxed } from '../../dsp/boxed.js';
import { settlingShare } from '../../dsp/conversions.js';
import { Signal } from '../patching/Signal.js';
import { HERTZ_PER_VOLT } from '../volts.js';

const MIDI_NOTE_COUNT = 128;
const KEY_VOLTS = boxed(times(MIDI_NOTE_COUNT, (note) => noteToHertz(note) / HERTZ_PER_VOLT));

// A fiftieth of a cent.
const SETTLED_RATIO = 1e-5;

/** The keyboard's memory: a capacitor that charges to the key's voltage through the glide pot. */
export class Glide {
  inputs = {};
  outputs = { pitch: new Signal() };
  share = 1;

  constructor(panel) {
    const toShare = (seconds) => settlingShare(seconds, panel.sampleRate);
    panel.watch('glide', (share) => (this.share = share), toShare);
    this.reset();
  }

  /** The first key has no earlier one to glide from. */
  setNote(note) {
    this.keyVolts = KEY_VOLTS[note];
    if (!this.hasPlayed) this.volts = KEY_VOLTS[note];
    this.hasPlayed = true;
  }

  reset() {
    this.keyVolts = 1;
    this.volts = 1;
    this.hasPlayed = false;
  }

  render(frames) {
    if (this.share === 1) this.volts = this.keyVolts;
    const isSteady = this.volts === this.keyVolts;
    this.charge(isSteady ? 1 : frames);
    this.outputs.pitch.finish(isSteady);
  }

  charge(frames) {
    const { keyVolts, share } = this;
    const pitch = this.outputs.pitch.values;
    let { volts } = this;
    for (let frame = 0; frame < frames; frame++) {
      volts += share * (keyVolts - volts);
      if (Math.abs(keyVolts - volts) < SETTLED_RATIO * keyVolts) volts = keyVolts;
      pitch[frame] = volts;
    }
    this.volts = volts;
  }
}
