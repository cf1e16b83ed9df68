import { MAX_TAIL_SECONDS } from '../constants/mixdownLimits.js';
import { FILE_SAMPLE_RATE, STEPS_PER_BAR } from '../constants/studio.js';
import { songLength } from '../model/songLength.js';
import { writePcm } from '../utils/wav.js';
import { BLOCK_FRAMES, createBlock } from './block.js';
import { Engine } from './Engine.js';
import { fadeBeforeCut } from './offline.js';
import { framesPerStep } from './sequencing/StepClock.js';

const MAX_TAIL_FRAMES = MAX_TAIL_SECONDS * FILE_SAMPLE_RATE;

/** Renders the song, or one bar of the current pattern, a piece at a time. */
export class Bounce {
  /** `samples` maps each sampleUri to its PCM. `kind` is 'songBounce' or 'patternBounce'. */
  constructor({ project, samples, kind, includeTail }) {
    const isSong = kind === 'songBounce';
    const bars = isSong ? songLength(project.arrangement) : 1;
    this.engine = new Engine(FILE_SAMPLE_RATE);
    this.engine.setProject({ ...project, mode: isSong ? 'song' : 'pattern' });
    samples.forEach((pcm, sampleUri) => this.engine.setSample(sampleUri, pcm));
    this.engine.playBarsOffline(bars);

    const stepFrames = framesPerStep(project.tempo, FILE_SAMPLE_RATE);
    this.includeTail = includeTail;
    this.barFrames = Math.round(bars * STEPS_PER_BAR * stepFrames);
    this.maxFrames = this.barFrames + (includeTail ? MAX_TAIL_FRAMES : 0);
    this.framesDone = 0;
    this.left = createBlock();
    this.right = createBlock();
  }

  get isFinished() {
    if (this.framesDone < this.barFrames) return false;
    return this.framesDone === this.maxFrames || !this.engine.isRinging;
  }

  /** From 0 to 1. */
  get progress() {
    return this.isFinished ? 1 : this.framesDone / this.maxFrames;
  }

  /** Fills as much of `pcm` as is left to render. Returns the frames written: 0 at the end. */
  render(pcm) {
    const { left, right } = this;
    const capacity = pcm.length / 2;
    let written = 0;
    while (written < capacity && !this.isFinished) {
      const framesLeft = this.maxFrames - this.framesDone;
      const frames = Math.min(BLOCK_FRAMES, capacity - written, framesLeft);
      this.engine.render(left, right, frames);
      if (this.includeTail) fadeBeforeCut(left, right, framesLeft);
      writePcm(left, right, frames, pcm, written);
      written += frames;
      this.framesDone += frames;
    }
    return written;
  }
}
