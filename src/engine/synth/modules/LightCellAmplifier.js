import { lagShare } from '../../dsp/conversions.js';
import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { Signal } from '../patching/Signal.js';
import { HIGH_VOLTS } from '../volts.js';

const OPENING_SECONDS = 0.007;
// In the dark a cell's free charges vanish in pairs, at a pace set by the square of their number.
// This pace closes it by 20 dB in 17 ms and by 40 dB in 190 ms.
const PAIRINGS_PER_SECOND = 530;
// That law alone would never quite close it.
const LEAK_PER_SECOND = 1e-3;

/** The modulation amplifier: an LED shining on a light-dependent resistor, which lags behind it. */
export class LightCellAmplifier {
  outputs = { signal: new Signal() };
  gain = FLOAT_ZERO;

  constructor(sampleRate, { signal, control }) {
    this.inputs = { signal, control };
    this.openingShare = lagShare(OPENING_SECONDS, sampleRate);
    this.frameSeconds = 1 / sampleRate;
  }

  reset() {
    this.gain = 0;
  }

  render(frames) {
    this.shine(this.inputs.signal.read(), this.inputs.control.read(), frames);
    this.outputs.signal.finish(false);
  }

  shine(input, control, frames) {
    const output = this.outputs.signal.values;
    let { gain } = this;
    for (let frame = 0; frame < frames; frame++) {
      const light = Math.min(Math.max(control[frame] / HIGH_VOLTS, 0), 1);
      if (light >= gain) {
        gain += this.openingShare * (light - gain);
      } else {
        const lossPerSecond = PAIRINGS_PER_SECOND * (gain * gain - light * light) + LEAK_PER_SECOND;
        gain = Math.max(gain - lossPerSecond * this.frameSeconds, light);
      }
      output[frame] = gain * input[frame];
    }
    this.gain = gain;
  }
}
