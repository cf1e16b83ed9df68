import { createBlock } from '../block.js';
import { semitonesToRatio } from '../dsp/conversions.js';
import { StereoFilter } from './parts/StereoFilter.js';

// The three lowest resonances (formants) of a mouth that says a, e, i, o and u.
const VOWEL_FORMANTS_HZ = [
  [750, 1200, 2600],
  [450, 1900, 2600],
  [290, 2250, 3000],
  [470, 820, 2600],
  [320, 700, 2400],
];

// The middle one is upside down, or neighbours would cancel each other between their peaks.
const FORMANT_SHAPES = [
  { q: 5, band: 2.4 },
  { q: 8, band: -2.8 },
  { q: 10, band: 2 },
];

/** Makes the sound say a vowel, by keeping only the bands that a mouth would. */
export class TalkingModulator {
  constructor(sampleRate) {
    this.memoryFrames = 0;
    this.formants = FORMANT_SHAPES.map(() => ({
      filter: new StereoFilter(sampleRate),
      left: createBlock(),
      right: createBlock(),
    }));
  }

  tune({ vowel, shift }) {
    const before = VOWEL_FORMANTS_HZ[Math.floor(vowel)];
    const after = VOWEL_FORMANTS_HZ[Math.ceil(vowel)];
    this.formants.forEach(({ filter }, index) => {
      const blendedHz = before[index] * (after[index] / before[index]) ** (vowel % 1);
      filter.tune({ hz: blendedHz * semitonesToRatio(shift), ...FORMANT_SHAPES[index] });
    });
  }

  reset() {
    for (let index = 0; index < this.formants.length; index++) this.formants[index].filter.reset();
  }

  process(left, right, frames) {
    const { formants } = this;
    for (let index = 0; index < formants.length; index++) {
      const formant = formants[index];
      formant.left.set(left);
      formant.right.set(right);
      formant.filter.process(formant.left, formant.right, frames);
    }
    this.sumFormants(left, right, frames);
  }

  sumFormants(left, right, frames) {
    // An array pattern here would allocate an iterator.
    const { 0: low, 1: middle, 2: high } = this.formants;
    for (let frame = 0; frame < frames; frame++) {
      left[frame] = low.left[frame] + middle.left[frame] + high.left[frame];
      right[frame] = low.right[frame] + middle.right[frame] + high.right[frame];
    }
  }
}
