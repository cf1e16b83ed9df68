import { MIN_TEMPO } from '../../constants/studio.js';
import { BlockRamp } from '../dsp/BlockRamp.js';
import { beatsToSeconds } from '../dsp/conversions.js';

const GRAINS_PER_STEP = 4;
const GRAIN_BEATS = 1 / 16;
// Each pass fades in and out, so that the loop's seam does not click.
const EDGE_SECONDS = 0.003;

/**
 * Catches a 64th note of the sound, a grain, and loops it until it is time to catch the next.
 * The count starts with the first sound after a silence, so the first grain holds its attack.
 */
export class GrainShifter {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.memoryFrames = Math.ceil(beatsToSeconds(GRAIN_BEATS, MIN_TEMPO) * sampleRate);
    this.edgeFrames = EDGE_SECONDS * sampleRate;
    this.leftGrain = new Float32Array(this.memoryFrames);
    this.rightGrain = new Float32Array(this.memoryFrames);
    this.mix = new BlockRamp(sampleRate);
    this.wantedGrainFrames = this.memoryFrames;
    this.passesPerGrain = 1;
    this.reset();
  }

  tune({ steps, mix }, bpm) {
    // Not rounded, or the grains would drift off the beat.
    this.wantedGrainFrames = beatsToSeconds(GRAIN_BEATS, bpm) * this.sampleRate;
    this.passesPerGrain = steps * GRAINS_PER_STEP;
    this.mix.moveTo(mix);
  }

  reset() {
    this.mix.jumpToTarget();
    this.grainFrames = this.wantedGrainFrames;
    this.position = 0;
    this.pass = 0;
    this.isCatching = true;
  }

  process(left, right, frames) {
    const { leftGrain, rightGrain, edgeFrames } = this;
    const mixes = this.mix.render(frames);
    for (let frame = 0; frame < frames; frame++) {
      const { position } = this;
      const index = Math.floor(position);
      if (this.isCatching) {
        leftGrain[index] = left[frame];
        rightGrain[index] = right[frame];
      }
      // Passes differ in length by a frame. The odd frame may not have been caught, and gets 0.
      const framesToEdge = Math.min(index, Math.floor(this.grainFrames) - index);
      const fade = Math.min(1, framesToEdge / edgeFrames);
      left[frame] += (leftGrain[index] * fade - left[frame]) * mixes[frame];
      right[frame] += (rightGrain[index] * fade - right[frame]) * mixes[frame];
      this.position = position + 1;
      if (this.position >= this.grainFrames) {
        this.position -= this.grainFrames;
        this.pass = (this.pass + 1) % this.passesPerGrain;
        this.isCatching = this.pass === 0 || this.grainFrames !== this.wantedGrainFrames;
        this.grainFrames = this.wantedGrainFrames;
      }
    }
  }
}
