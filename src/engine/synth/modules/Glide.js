import { settlingShare } from '../../dsp/conversions.js';
import { Signal } from '../patching/Signal.js';

// A fiftieth of a cent.
const SETTLED_RATIO = 1e-5;

/** The keyboard's memory: a capacitor that charges to the key's voltage through the glide pot. */
export class Glide {
  inputs = {};
  outputs = { pitch: new Signal() };
  share = 1;

  constructor(panel) {
    panel.watch('glide', (seconds) => {
      this.share = settlingShare(seconds, panel.sampleRate);
    });
    this.reset();
  }

  /** The first key has no earlier one to glide from. */
  setKeyVolts(volts) {
    this.keyVolts = volts;
    if (!this.hasPlayed) this.volts = volts;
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
