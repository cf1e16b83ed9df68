import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { Signal } from '../patching/Signal.js';
import { HIGH_VOLTS } from '../volts.js';

// The filters are scaled to unity gain. In the circuit, this much reaches the amplifier.
const FILTER_GAIN = 0.145;

// The transistor's exponential curve as a series, which holds up to MAX_VOLTS. The square
// term gives 2.6 % of second harmonic at 0.2 V peak to peak.
const SQUARE = 0.52;
const CUBE = 0.133;
const MAX_VOLTS = 1.5;

// Gain follows the base current, which is what the control voltage has left after the base's
// diode has taken its share. It is 1.9 at 5 V.
const KNEE_VOLTS = 0.5;
const GAIN_PER_VOLT = (1.9 * (HIGH_VOLTS + KNEE_VOLTS)) / HIGH_VOLTS ** 2;
const MAX_CONTROL_VOLTS = 10;

/** The main amplifier: one saturated transistor used as a variable resistor. */
export class Amplifier {
  outputs = { amplified: new Signal(2) };
  gain = FLOAT_ZERO;
  isShut = true;

  constructor({ audio, envelope, extraGain }) {
    this.inputs = { audio, envelope, extraGain };
  }

  reset() {
    this.gain = 0;
    this.isShut = true;
  }

  render(frames) {
    const { audio, envelope, extraGain } = this.inputs;
    const envelopeVolts = envelope.read();
    const extraVolts = extraGain.read();
    const controlFrames = envelope.isSteady && extraGain.isSteady ? 1 : frames;
    this.amplify(audio.read(), envelopeVolts, extraVolts, controlFrames, frames);
    this.outputs.amplified.finish(false);
  }

  amplify(audio, envelopeVolts, extraVolts, controlFrames, frames) {
    const output = this.outputs.amplified.values;
    let { gain } = this;
    for (let frame = 0, at = 0; frame < frames; frame++, at += 2) {
      const lastGain = gain;
      if (frame < controlFrames) {
        const sum = envelopeVolts[frame] + extraVolts[frame];
        const controlVolts = Math.min(Math.max(sum, 0), MAX_CONTROL_VOLTS);
        gain = (GAIN_PER_VOLT * controlVolts * controlVolts) / (controlVolts + KNEE_VOLTS);
      }
      const first = Math.min(Math.max(FILTER_GAIN * audio[at], -MAX_VOLTS), MAX_VOLTS);
      const second = Math.min(Math.max(FILTER_GAIN * audio[at + 1], -MAX_VOLTS), MAX_VOLTS);
      output[at] = 0.5 * (lastGain + gain) * first * (1 + first * (SQUARE + first * CUBE));
      output[at + 1] = gain * second * (1 + second * (SQUARE + second * CUBE));
    }
    this.gain = gain;
    this.isShut = gain === 0;
  }
}
