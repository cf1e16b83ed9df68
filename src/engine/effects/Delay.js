import { EFFECTS } from '../../constants/effects.js';
import { DELAY_NOTE_VALUES } from '../../constants/noteValues.js';
import { MIN_TEMPO } from '../../constants/studio.js';
import { BlockRamp } from '../dsp/BlockRamp.js';
import { beatsToSeconds } from '../dsp/conversions.js';
import { EchoLoop } from './parts/EchoLoop.js';

const MOST_FEEDBACK = 0.75;

export const FREE_TIMING = {
  longestSeconds: EFFECTS.shortDelay.knobs.time.range.max,
  toSeconds: (seconds) => seconds,
};

export const SYNCED_TIMING = {
  longestSeconds: beatsToSeconds(DELAY_NOTE_VALUES.at(-1).beats, MIN_TEMPO),
  toSeconds: (noteValue, bpm) =>
    beatsToSeconds(DELAY_NOTE_VALUES.find(({ label }) => label === noteValue).beats, bpm),
};

/** Repeating echoes. `timing`, one of the two above, says how to read the Time knob. */
export class Delay {
  constructor(sampleRate, timing) {
    this.timing = timing;
    this.leftLoop = new EchoLoop(sampleRate, timing.longestSeconds);
    this.rightLoop = new EchoLoop(sampleRate, timing.longestSeconds);
    this.level = new BlockRamp(sampleRate);
    this.feedback = new BlockRamp(sampleRate);
  }

  get memoryFrames() {
    return this.leftLoop.memoryFrames;
  }

  tune({ time, depth }, bpm) {
    const seconds = this.timing.toSeconds(time, bpm);
    this.leftLoop.setDelay(seconds);
    this.rightLoop.setDelay(seconds);
    this.level.moveTo(depth);
    this.feedback.moveTo(depth * MOST_FEEDBACK);
  }

  reset() {
    this.leftLoop.reset();
    this.rightLoop.reset();
    this.level.jumpToTarget();
    this.feedback.jumpToTarget();
  }

  process(left, right, frames) {
    const levels = this.level.render(frames);
    const feedbacks = this.feedback.render(frames);
    this.leftLoop.process(left, levels, feedbacks, frames);
    this.rightLoop.process(right, levels, feedbacks, frames);
  }
}
