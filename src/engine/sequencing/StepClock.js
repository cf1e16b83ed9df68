import { STEPS_PER_BEAT } from '../../constants/studio.js';
import { FLOAT_ZERO } from '../dsp/floatZero.js';

const MAX_SWING_PERCENT = 75;

// A trigger needs a moment at rest before the next step, or a cable would carry no new attack.
const STEP_GAP_FRAMES = 32;

/** The three moments of a step, in order. */
export const TICKS = { start: 0, middle: 1, end: 2 };

export const framesPerStep = (tempo, sampleRate) => (sampleRate * 60) / tempo / STEPS_PER_BEAT;

/**
 * Counts frames, and says when the next tick is due. Each tick is measured from the last change
 * of tempo, not from the tick before it, so rounding never adds up to drift.
 */
export class StepClock {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.stepFrames = framesPerStep(120, sampleRate);
    this.swingSteps = 0;
    this.restart();
  }

  restart() {
    this.frame = 0;
    // Since the start, with their fraction and without swing.
    this.beats = FLOAT_ZERO;
    this.isOnStep = false;
    this.anchorFrame = 0;
    this.anchorSteps = 0;
    this.step = 0;
    this.tick = TICKS.start;
  }

  setTiming(tempo, swingPercent) {
    const stepFrames = framesPerStep(tempo, this.sampleRate);
    if (stepFrames !== this.stepFrames) {
      this.anchorSteps = this.beats * STEPS_PER_BEAT;
      this.anchorFrame = this.frame;
      this.stepFrames = stepFrames;
    }
    this.swingSteps = Math.min(swingPercent, MAX_SWING_PERCENT) / 100 / 2;
  }

  /** `frames` must not pass `framesToTick`. */
  advance(frames) {
    this.frame += frames;
    this.isOnStep = false;
    const steps = this.anchorSteps + (this.frame - this.anchorFrame) / this.stepFrames;
    this.beats = steps / STEPS_PER_BEAT;
  }

  /** Moves on from the tick that was due. */
  passTick() {
    if (this.tick === TICKS.start) this.isOnStep = true;
    if (this.tick === TICKS.end) {
      this.tick = TICKS.start;
      this.step++;
    } else {
      this.tick++;
    }
  }

  get framesToTick() {
    const isEnd = this.tick === TICKS.end;
    const step = isEnd ? this.step + 1 : this.step;
    const start = step % 2 === 1 ? step + this.swingSteps : step;
    const steps = this.tick === TICKS.middle ? start + 0.5 : start;
    const frame = this.anchorFrame + Math.round((steps - this.anchorSteps) * this.stepFrames);
    // Less swing can move a tick into the past. It then happens at once.
    return Math.max(0, frame - (isEnd ? STEP_GAP_FRAMES : 0) - this.frame);
  }
}
