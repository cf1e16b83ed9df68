import { lagShare, semitonesToRatio } from '../../dsp/conversions.js';
import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { Signal } from '../patching/Signal.js';
import { HERTZ_PER_VOLT } from '../volts.js';

// A cycle counts only after a dip that is this share of the deepest recent one, so that the ripples
// that harmonics make around zero are not counted. Crests are no guide: the low cut leaves a bass
// note with tall spikes and shallow dips.
const DIP_SHARE = 0.6;
const DIP_MEMORY_SECONDS = 0.05;
const QUIETEST_DIP_VOLTS = 0.003;
const LOWEST_HERTZ = 20;
const SMOOTHING_SECONDS = 0.005;

/** Times the cycles of a sound, and gives its pitch as a key voltage. Silence keeps the last. */
export class PitchFollower {
  outputs = { pitch: new Signal() };
  trimRatio = FLOAT_ZERO;

  constructor(panel, { signal }) {
    this.inputs = { signal };
    this.sampleRate = panel.sampleRate;
    this.share = lagShare(SMOOTHING_SECONDS, panel.sampleRate);
    this.dipKept = 1 - lagShare(DIP_MEMORY_SECONDS, panel.sampleRate);
    panel.watch('processorPitchTrim', (ratio) => (this.trimRatio = ratio), semitonesToRatio);
    this.reset();
  }

  reset() {
    this.lastInput = 0;
    this.deepestDipVolts = 0;
    this.hasDipped = false;
    this.framesInCycle = Infinity;
    this.heardVolts = 0;
    this.volts = 0;
  }

  render(frames) {
    this.follow(this.inputs.signal.read(), frames);
    this.outputs.pitch.finish(false);
  }

  follow(input, frames) {
    const pitch = this.outputs.pitch.values;
    for (let frame = 0; frame < frames; frame++) {
      const dipVolts = -input[frame];
      const rememberedVolts = this.dipKept * this.deepestDipVolts;
      this.deepestDipVolts = Math.max(dipVolts, rememberedVolts, QUIETEST_DIP_VOLTS);
      this.framesInCycle++;
      if (dipVolts > DIP_SHARE * this.deepestDipVolts) this.hasDipped = true;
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
