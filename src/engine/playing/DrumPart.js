import { DRUM_ROOT_NOTE, FILE_SAMPLE_RATE } from '../../constants/studio.js';
import { isPartHeard } from '../../model/pattern.js';
import { createBlock } from '../block.js';
import { semitonesToRatio } from '../dsp/conversions.js';
import { SampleReader } from './SampleReader.js';
import { StereoGain } from './StereoGain.js';

// One hit sounds while the one before fades. The third is for a tap that lands inside that fade.
const HIT_COUNT = 3;

const isSounding = (hit) => !hit.reader.isFinished && !hit.gain.isOff;

/** One row of the drum machine. A new hit fades the one before it out. */
export class DrumPart {
  constructor(sampleRate, partIndex) {
    this.partIndex = partIndex;
    this.rootSpeed = FILE_SAMPLE_RATE / sampleRate;
    this.hits = Array.from({ length: HIT_COUNT }, () => ({
      reader: new SampleReader(),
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

  hit(pcm, pattern) {
    this.hits[this.latest].gain.moveTo(0, 0);
    this.latest = (this.latest + 1) % HIT_COUNT;
    const { reader, gain } = this.hits[this.latest];
    const semitones = pattern.parts[this.partIndex].note - DRUM_ROOT_NOTE;
    reader.start(pcm, this.rootSpeed * semitonesToRatio(semitones));
    this.follow(pattern);
    gain.jumpToTarget();
  }

  /** Sets the latest hit's volume and pan from its pattern, or fades it if that is gone. */
  follow(pattern) {
    const { gain } = this.hits[this.latest];
    if (pattern === null) {
      gain.moveTo(0, 0);
      return;
    }
    const { volume, pan } = pattern.parts[this.partIndex];
    gain.moveTo(isPartHeard(pattern, this.partIndex) ? volume : 0, pan);
  }

  reset() {
    for (const { gain } of this.hits) {
      gain.moveTo(0, 0);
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
