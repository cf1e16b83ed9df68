import { EffectRack } from './EffectRack.js';

/** The effect at the end of a voice. */
export class InsertEffect {
  constructor(sampleRate) {
    this.rack = new EffectRack(sampleRate);
  }

  /** No tail is left, so `process` may be skipped for as long as the input is silent. */
  get isSilent() {
    return this.rack.isSilent;
  }

  setSlot(slot) {
    this.rack.setSlot(slot);
  }

  setTempo(bpm) {
    this.rack.setTempo(bpm);
  }

  reset() {
    this.rack.reset();
  }

  /** Works in place. Delays and reverbs are added to the dry sound, and the rest replace it. */
  process(left, right, frames) {
    if (this.rack.process(left, right, frames)) this.mixWet(left, right, frames);
  }

  mixWet(left, right, frames) {
    const { wetLeft, wetRight, replacedShares } = this.rack;
    for (let frame = 0; frame < frames; frame++) {
      const dryGain = 1 - replacedShares[frame];
      left[frame] = left[frame] * dryGain + wetLeft[frame];
      right[frame] = right[frame] * dryGain + wetRight[frame];
    }
  }
}
