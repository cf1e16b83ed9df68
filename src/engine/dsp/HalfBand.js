import { DENORMAL_GUARD } from './denormals.js';

// An elliptic half-band low-pass, built as two chains of three all-pass sections that take turns
// at the samples (Valenzuela and Constantinides, 1983). At twice 44.1 kHz it is flat to 20 kHz
// and 99 dB down from 26.1 kHz, so nothing folds back below 18 kHz.
const EVEN_1 = 0.042010059784731414;
const EVEN_2 = 0.3187738741986603;
const EVEN_3 = 0.690580833769485;
const ODD_1 = 0.15696950478286614;
const ODD_2 = 0.5013185857452724;
const ODD_3 = 0.8899643893558261;

/** Carries one signal up to twice the sample rate, or one signal back down from it. */
export class HalfBand {
  memory = new Float64Array(8);
  isJoining = false;

  reset() {
    this.memory.fill(0);
  }

  /** Its next block starts as if that block's first sample had always been its input. */
  joinMidWave() {
    this.isJoining = true;
  }

  upsample(input, doubled, frames) {
    this.resample(input, doubled, frames, true);
  }

  downsample(doubled, output, frames) {
    this.resample(doubled, output, frames, false);
  }

  resample(input, output, frames, isGoingUp) {
    const { memory } = this;
    if (this.isJoining) {
      for (let at = 0; at < memory.length; at++) memory[at] = input[0];
      this.isJoining = false;
    }
    // What each chain last took in (0), and what each of its sections last gave out (1 to 3).
    let even0 = memory[0];
    let even1 = memory[1];
    let even2 = memory[2];
    let even3 = memory[3];
    let odd0 = memory[4];
    let odd1 = memory[5];
    let odd2 = memory[6];
    let odd3 = memory[7];
    for (let frame = 0, at = 0; frame < frames; frame++, at += 2) {
      const newEven0 = input[isGoingUp ? frame : at + 1] + DENORMAL_GUARD;
      const newEven1 = even0 + EVEN_1 * (newEven0 - even1);
      const newEven2 = even1 + EVEN_2 * (newEven1 - even2);
      even3 = even2 + EVEN_3 * (newEven2 - even3);
      even2 = newEven2;
      even1 = newEven1;
      even0 = newEven0;

      const newOdd0 = input[isGoingUp ? frame : at] + DENORMAL_GUARD;
      const newOdd1 = odd0 + ODD_1 * (newOdd0 - odd1);
      const newOdd2 = odd1 + ODD_2 * (newOdd1 - odd2);
      odd3 = odd2 + ODD_3 * (newOdd2 - odd3);
      odd2 = newOdd2;
      odd1 = newOdd1;
      odd0 = newOdd0;

      if (isGoingUp) {
        output[at] = even3;
        output[at + 1] = odd3;
      } else {
        output[frame] = 0.5 * (even3 + odd3);
      }
    }
    memory[0] = even0;
    memory[1] = even1;
    memory[2] = even2;
    memory[3] = even3;
    memory[4] = odd0;
    memory[5] = odd1;
    memory[6] = odd2;
    memory[7] = odd3;
  }
}
