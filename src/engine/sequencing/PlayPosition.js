import { DRUM_PART_COUNT, SEQUENCER_CHANNEL_COUNT, STEPS_PER_BAR } from '../../constants/studio.js';
import { stepAt } from './stepOrder.js';

const ROW_COUNT = SEQUENCER_CHANNEL_COUNT + DRUM_PART_COUNT;

/** A place in the song or the looping pattern, and the step that each row plays there. */
export class PlayPosition {
  constructor() {
    this.rewind();
  }

  /** Goes to just before the first step. */
  rewind() {
    this.clockStep = -1;
    this.patternStartStep = 0;
    this.bar = null;
    this.patternIndex = null;
    this.pattern = null;
  }

  /** Goes to the step after that of `from`, which may be this position. */
  moveAfter(from, project) {
    let { bar, patternIndex } = from;
    const clockStep = from.clockStep + 1;
    if (clockStep % STEPS_PER_BAR === 0) {
      bar = project.mode === 'song' ? (bar ?? 0) + 1 : null;
      patternIndex = patternIndexAt(project, bar);
    }
    this.patternStartStep = patternIndex === from.patternIndex ? from.patternStartStep : clockStep;
    this.clockStep = clockStep;
    this.bar = bar;
    this.patternIndex = patternIndex;
    this.pattern = patternIndex === null ? null : project.patterns[patternIndex - 1];
  }

  channelStep(channelIndex) {
    return this.pattern && this.stepOf(this.pattern.channels[channelIndex], channelIndex);
  }

  partStep(partIndex) {
    const rowIndex = SEQUENCER_CHANNEL_COUNT + partIndex;
    return this.pattern && this.stepOf(this.pattern.parts[partIndex], rowIndex);
  }

  stepOf(row, rowIndex) {
    // Random rows differ from each other, and each time that their pattern comes round.
    const seed = this.patternStartStep * ROW_COUNT + rowIndex;
    return stepAt(row, this.clockStep - this.patternStartStep, seed);
  }
}

function patternIndexAt(project, bar) {
  if (bar === null) return project.currentPattern;
  return project.arrangement[bar - 1]?.patternIndex ?? null;
}
