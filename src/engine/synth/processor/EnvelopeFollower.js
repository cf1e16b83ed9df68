import { lagShare } from '../../dsp/conversions.js';
import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { Signal } from '../patching/Signal.js';
import { HIGH_VOLTS } from '../volts.js';

// A signal that peaks at 2.5 V, as full-scale drums do, fills the envelope's 5 V.
const ENVELOPE_GAIN = 2;
const RISE_SECONDS = 0.0005;
const FALL_SECONDS = 0.03;
// The trigger lets go well below where it fires, so the ripple of a low note fires it only once.
const RELEASE_RATIO = 0.5;
const SILENT_VOLTS = 1e-4;

/** A rectifier and a capacitor that follow loudness, and a comparator that fires on it. */
export class EnvelopeFollower {
  outputs = { envelope: new Signal(), trigger: new Signal() };
  thresholdVolts = FLOAT_ZERO;

  constructor(panel, { signal }) {
    this.inputs = { signal };
    this.riseShare = lagShare(RISE_SECONDS, panel.sampleRate);
    this.fallShare = lagShare(FALL_SECONDS, panel.sampleRate);
    panel.watch('processorThreshold', (volts) => {
      this.thresholdVolts = volts;
    });
    this.reset();
  }

  reset() {
    this.volts = 0;
    this.isFiring = false;
  }

  render(frames) {
    const { envelope, trigger } = this.outputs;
    this.follow(this.inputs.signal.read(), envelope.values, trigger.values, frames);
    envelope.finish(false);
    trigger.finish(false);
  }

  follow(input, envelope, trigger, frames) {
    let { volts, isFiring } = this;
    for (let frame = 0; frame < frames; frame++) {
      const rectified = Math.min(ENVELOPE_GAIN * Math.abs(input[frame]), HIGH_VOLTS);
      volts += (rectified > volts ? this.riseShare : this.fallShare) * (rectified - volts);
      if (volts + rectified < SILENT_VOLTS) volts = 0;
      isFiring = volts > this.thresholdVolts * (isFiring ? RELEASE_RATIO : 1);
      envelope[frame] = volts;
      trigger[frame] = isFiring ? 0 : HIGH_VOLTS;
    }
    this.volts = volts;
    this.isFiring = isFiring;
  }
}
