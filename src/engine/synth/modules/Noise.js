import { SeededRandom } from '../../dsp/SeededRandom.js';
import { shareForCutoff } from '../charging.js';
import { Signal } from '../patching/Signal.js';

export const WHITE_NOISE_VOLTS = 2.5;
const PINK_CUTOFF_HZ = 33;
// At this level the pink noise seldom passes 2.5 V.
const PINK_RMS_VOLTS = 0.9;

/** White noise, and "pink" noise that is the white through one resistor and capacitor. */
export class Noise {
  inputs = {};
  outputs = { white: new Signal(), pink: new Signal() };
  pinkVolts = 0;

  constructor(sampleRate, seed) {
    this.random = new SeededRandom(seed);
    this.pinkShare = shareForCutoff(PINK_CUTOFF_HZ, sampleRate);
    // Random numbers from -1 to 1 have a power of 1/3, and the low-pass keeps share/2 of that.
    this.pinkGain = PINK_RMS_VOLTS / Math.sqrt(this.pinkShare / 6);
  }

  reset() {
    this.random.reset();
    this.pinkVolts = 0;
  }

  render(frames) {
    const { white, pink } = this.outputs;
    let { pinkVolts } = this;
    for (let frame = 0; frame < frames; frame++) {
      const sample = this.random.nextSigned();
      pinkVolts += this.pinkShare * (this.pinkGain * sample - pinkVolts);
      white.values[frame] = WHITE_NOISE_VOLTS * sample;
      pink.values[frame] = pinkVolts;
    }
    this.pinkVolts = pinkVolts;
    white.finish(false);
    pink.finish(false);
  }
}
