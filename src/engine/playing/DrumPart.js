import { createBlock } from '../block.js';
import { KeptHit } from './KeptHit.js';
import { SampleReader } from './SampleReader.js';
import { StereoGain } from './StereoGain.js';

// One hit sounds while the one before fades. The third is for a tap that lands inside that fade.
const HIT_COUNT = 3;

const isSounding = (hit) => !hit.reader.isFinished && !hit.gain.isOff;

/** One row of the drum machine. A new hit fades the one before it out. */
export class DrumPart {
  constructor(sampleRate) {
    const kept = new KeptHit();
    this.hits = Array.from({ length: HIT_COUNT }, () => ({
      reader: new SampleReader(kept),
      gain: new StereoGain(sampleRate),
    }));
    this.latest = 0;
    // The pattern of the latest hit, whose knobs it follows even after another pattern starts.
    this.patternIndex = 1;
    this.left = createBlock();
    this.right = createBlock();
  }

  get isSounding() {
    return this.hits.some(isSounding);
  }

  /** `knobs` is one part's entry from `drumKnobsOf`. */
  hit(pcm, knobs) {
    this.hits[this.latest].gain.fadeOut();
    this.latest = (this.latest + 1) % HIT_COUNT;
    const { reader, gain } = this.hits[this.latest];
    reader.start(pcm, knobs.speed);
    this.follow(knobs);
    gain.jumpToTarget();
  }

  /** Sets the latest hit's volume and pan, or fades it if its pattern is gone. */
  follow(knobs) {
    const { gain } = this.hits[this.latest];
    if (knobs) gain.moveTo(knobs.volume, knobs.pan);
    else gain.fadeOut();
  }

  reset() {
    for (const { gain } of this.hits) {
      gain.fadeOut();
      gain.jumpToTarget();
    }
  }

  addTo(sumLeft, sumRight, frames) {
    const { left, right } = this;
    for (let index = 0; index < HIT_COUNT; index++) {
      const hit = this.hits[index];
      if (!isSounding(hit)) continue;
      hit.reader.read(left, right, frames);
      hit.gain.process(left, right, frames);
      for (let frame = 0; frame < frames; frame++) {
        sumLeft[frame] += left[frame];
        sumRight[frame] += right[frame];
      }
    }
  }
}
