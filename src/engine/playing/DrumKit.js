import { DRUM_PART_COUNT } from '../../constants/studio.js';
import { createBlock } from '../block.js';
import { drumKnobsOf } from './drumKnobsOf.js';
import { DrumPart } from './DrumPart.js';

const FIRST_DRUM_STRIP = 1;

/** The six drum parts, their samples, and the bus that feeds the patch panel's drum jack. */
export class DrumKit {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.parts = Array.from({ length: DRUM_PART_COUNT }, () => new DrumPart(sampleRate));
    this.samples = new Map();
    this.patterns = [];
    this.knobsBySlot = [];
    this.left = createBlock();
    this.right = createBlock();
    this.bus = createBlock();
    this.hasSound = false;
  }

  setSample(sampleUri, pcm) {
    if (pcm === null) this.samples.delete(sampleUri);
    else this.samples.set(sampleUri, pcm);
  }

  setPatterns(patterns) {
    patterns.forEach((pattern, slot) => {
      const isEdited = pattern?.parts !== this.patterns[slot]?.parts;
      if (isEdited) this.knobsBySlot[slot] = pattern && drumKnobsOf(pattern, this.sampleRate);
    });
    this.patterns = patterns;
    this.parts.forEach((part, partIndex) => {
      if (part.isSounding) part.follow(this.knobsOf(part.patternIndex, partIndex));
    });
  }

  knobsOf(patternIndex, partIndex) {
    return this.knobsBySlot[patternIndex - 1]?.[partIndex];
  }

  /** A part with no sample, or whose sample is missing, stays silent. */
  hit(patternIndex, partIndex) {
    const knobs = this.knobsOf(patternIndex, partIndex);
    const pcm = this.samples.get(knobs?.sampleUri);
    if (pcm === undefined) return;
    this.parts[partIndex].patternIndex = patternIndex;
    this.parts[partIndex].hit(pcm, knobs);
    this.hasSound = true;
  }

  reset() {
    for (const part of this.parts) part.reset();
  }

  /** Fills `bus`, and adds each pair of parts to its strip. Returns whether any sounded. */
  render(mixer, frames) {
    if (!this.hasSound) return false;
    const { left, right, bus } = this;
    this.hasSound = false;
    bus.fill(0);
    for (let pair = 0; pair < DRUM_PART_COUNT / 2; pair++) {
      const first = this.parts[2 * pair];
      const second = this.parts[2 * pair + 1];
      if (!first.isSounding && !second.isSounding) continue;
      left.fill(0);
      right.fill(0);
      first.addTo(left, right, frames);
      second.addTo(left, right, frames);
      for (let frame = 0; frame < frames; frame++) bus[frame] += (left[frame] + right[frame]) / 2;
      mixer.add(FIRST_DRUM_STRIP + pair, left, right, frames);
      this.hasSound = true;
    }
    return this.hasSound;
  }
}
