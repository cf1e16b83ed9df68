import { lagShare, semitonesToRatio } from '../../dsp/conversions.js';
import { Signal } from '../patching/Signal.js';
import { HERTZ_PER_VOLT } from '../volts.js';
import { ENVELOPE_GAIN } from './EnvelopeFollower.js';

// A cycle counts only after the wave has dipped by this share of its peak, so that the ripples
// that harmonics make around zero are not counted.
const DIP_SHARE = 0.3;
const QUIETEST_DIP_VOLTS = 0.002;
const LOWEST_HERTZ = 20;
const SMOOTHING_SECONDS = 0.005;

/** Times the cycles of a sound, and gives its pitch as a key voltage. Silence keeps the last. */
export class PitchFollower {
  outputs = { pitch: new Signal() };
  trimRatio = 1;

  constructor(panel, { signal, envelope }) {
    this.inputs = { signal, envelope };
    this.sampleRate = panel.sampleRate;
    this.share = lagShare(SMOOTHING_SECONDS, panel.sampleRate);
    panel.watch('processorPitchTrim', (semitones) => {
      this.trimRatio = semitonesToRatio(semitones);
    });
    this.reset();
  }

  reset() {
    this.lastInput = 0;
    this.hasDipped = false;
    this.framesInCycle = Infinity;
    this.heardVolts = 0;
    this.volts = 0;
  }

  render(frames) {
    this.follow(this.inputs.signal.read(), this.inputs.envelope.read(), frames);
    this.outputs.pitch.finish(false);
  }

  follow(input, envelope, frames) {
    const pitch = this.outputs.pitch.values;
    for (let frame = 0; frame < frames; frame++) {
      const dipVolts = (DIP_SHARE / ENVELOPE_GAIN) * envelope[frame] + QUIETEST_DIP_VOLTS;
      this.framesInCycle++;
      if (input[frame] < -dipVolts) this.hasDipped = true;
      else if (this.hasDipped && input[frame] >= 0) this.endCycle(input, frame);
      this.lastInput = input[frame];
      this.volts += this.share * (this.trimRatio * this.heardVolts - this.volts);
      pitch[frame] = this.volts;
    }
  }

  endCycle(input, frame) {
    const framesSinceCrossing = input[frame] / (input[frame] - this.lastInput);
    const hertz = this.sampleRate / (this.framesInCycle - framesSinceCrossing);
    if (hertz > LOWEST_HERTZ) this.heardVolts = hertz / HERTZ_PER_VOLT;
    this.framesInCycle = framesSinceCrossing;
    this.hasDipped = false;
  }
}
