import { EarlyFilter } from './EarlyFilter.js';
import { LateFilter } from './LateFilter.js';
import { Oversampler } from './Oversampler.js';
import { stepsNeeded, ZONES } from './stepZones.js';

export const CIRCUITS = { early: EarlyFilter, late: LateFilter };

// The early limiters squash one full oscillator to 0.87, and the late ones leave it alone.
const PASSBAND_GAINS = { early: 1, late: 0.87 };

/** One circuit's high-pass and low-pass in series, solved in a fixed number of steps a frame. */
export class Board {
  constructor(circuit, sampleRate, stepsPerFrame) {
    this.circuit = circuit;
    this.stepsPerFrame = stepsPerFrame;
    this.zones = ZONES[circuit];
    this.oversampler = new Oversampler(stepsPerFrame);
    this.highpass = new CIRCUITS[circuit](sampleRate, stepsPerFrame, 'highpass');
    this.lowpass = new CIRCUITS[circuit](sampleRate, stepsPerFrame, 'lowpass');
    const circuitGain = this.highpass.passbandGain * this.lowpass.passbandGain;
    this.lowpass.makeUpGain = PASSBAND_GAINS[circuit] / circuitGain;
  }

  get mayWhistle() {
    return this.highpass.mayWhistle || this.lowpass.mayWhistle;
  }

  reset() {
    this.oversampler.reset();
    this.highpass.reset();
    this.lowpass.reset();
  }

  /** Carries on from where the same circuit, solved in another number of steps, has got to. */
  takeOverFrom(other) {
    this.oversampler.reset();
    this.highpass.takeOverFrom(other.highpass);
    this.lowpass.takeOverFrom(other.lowpass);
  }

  stepsNeededFor(pitchHz) {
    return Math.max(
      stepsNeeded(this.highpass, this.zones.highpass, pitchHz),
      stepsNeeded(this.lowpass, this.zones.lowpass, pitchHz)
    );
  }

  process(signal, highpassOctaves, lowpassOctaves, frames) {
    const samples = this.oversampler.raise(signal, frames);
    this.highpass.process(samples, highpassOctaves, frames);
    this.lowpass.process(samples, lowpassOctaves, frames);
    this.oversampler.lower(signal, frames);
  }
}
