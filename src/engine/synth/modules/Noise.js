import { SeededRandom } from '../../dsp/SeededRandom.js';
import { lowpassShare } from '../../dsp/conversions.js';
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
    this.seed = seed;
    this.random = new SeededRandom(seed);
    this.pinkShare = lowpassShare(PINK_CUTOFF_HZ, sampleRate);
    // Random numbers from -1 to 1 have a power of 1/3, and the low-pass keeps share/2 of that.
    this.pinkGain = PINK_RMS_VOLTS / Math.sqrt(this.pinkShare / 6);
  }

  /** Noise that a sequenced knob lets in now and then must not be the same noise each time. */
  reset(blockNumber) {
    this.random.startFrom(this.seed + blockNumber);
    this.pinkVolts = 0;
  }

  render(frames) {
    const { white, pink } = this.outputs;
    this.hiss(white.values, pink.values, frames);
    white.finish(false);
    pink.finish(false);
  }

  hiss(white, pink, frames) {
    const { random, pinkShare, pinkGain } = this;
    let { pinkVolts } = this;
    for (let frame = 0; frame < frames; frame++) {
      const sample = random.nextSigned();
      pinkVolts += pinkShare * (pinkGain * sample - pinkVolts);
      white[frame] = WHITE_NOISE_VOLTS * sample;
      pink[frame] = pinkVolts;
    }
    this.pinkVolts = pinkVolts;
  }
}
