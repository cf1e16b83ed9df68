import { shareForSettling } from '../charging.js';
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
      this.share = shareForSettling(seconds, panel.sampleRate);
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
    const { keyVolts, share } = this;
    const { pitch } = this.outputs;
    if (share === 1) this.volts = keyVolts;
    let { volts } = this;
    const isSteady = volts === keyVolts;
    const count = isSteady ? 1 : frames;
    for (let frame = 0; frame < count; frame++) {
      volts += share * (keyVolts - volts);
      if (Math.abs(keyVolts - volts) < SETTLED_RATIO * keyVolts) volts = keyVolts;
      pitch.values[frame] = volts;
    }
    this.volts = volts;
    pitch.finish(isSteady);
  }
}
