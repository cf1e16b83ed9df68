import { logRange } from '../../utils/ranges.js';
import { createBlock } from '../block.js';
import { BlockRamp } from '../dsp/BlockRamp.js';
import { DelayLine } from './parts/DelayLine.js';

const CHORUS_SECONDS = 0.02;
const FLANGER_SECONDS = 0.0028;
const DELAY_RANGE = logRange(FLANGER_SECONDS, CHORUS_SECONDS);
const WIDEST_SWEEP_SECONDS = 0.0023;
// Above this speed the sweep narrows, or it would bend the pitch like a siren.
const NARROWING_HZ = 1;
const MOST_FEEDBACK = 0.8;
// Moving a delay bends the pitch too, so the knobs move it slowly.
const GLIDE = { seconds: 0.2 };

/**
 * Mixes the sound with a copy whose delay sweeps to and fro. A long delay is heard as a second
 * player (chorus), and a short one with feedback as a moving comb of notches (flanger).
 */
export class ChorusFlanger {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.memoryFrames = Math.ceil((CHORUS_SECONDS + WIDEST_SWEEP_SECONDS) * sampleRate);
    this.leftCopy = { line: new DelayLine(this.memoryFrames), delays: createBlock() };
    this.rightCopy = { line: new DelayLine(this.memoryFrames), delays: createBlock() };
    this.centreFrames = new BlockRamp(sampleRate, GLIDE);
    this.sweepFrames = new BlockRamp(sampleRate, GLIDE);
    this.feedback = new BlockRamp(sampleRate, GLIDE);
    this.inputGain = new BlockRamp(sampleRate, GLIDE);
    this.radiansPerFrame = 0;
    this.reset();
  }

  tune({ speed, depth }) {
    const { sampleRate } = this;
    const feedback = MOST_FEEDBACK * depth ** 2;
    this.radiansPerFrame = (2 * Math.PI * speed) / sampleRate;
    this.centreFrames.moveTo(DELAY_RANGE.toValue(1 - depth) * sampleRate);
    this.sweepFrames.moveTo(WIDEST_SWEEP_SECONDS * Math.min(1, NARROWING_HZ / speed) * sampleRate);
    this.feedback.moveTo(feedback);
    // Takes away the power that the feedback adds.
    this.inputGain.moveTo(Math.sqrt(1 - feedback ** 2));
  }

  reset() {
    this.leftCopy.line.reset();
    this.rightCopy.line.reset();
    this.centreFrames.jumpToTarget();
    this.sweepFrames.jumpToTarget();
    this.feedback.jumpToTarget();
    this.inputGain.jumpToTarget();
    this.sine = 0;
    this.cosine = 1;
  }

  process(left, right, frames) {
    this.sweep(frames);
    this.feedback.render(frames);
    this.inputGain.render(frames);
    this.addCopy(left, this.leftCopy, frames);
    this.addCopy(right, this.rightCopy, frames);
  }

  /** The two sides sweep a quarter of a cycle apart, which makes a mono sound wide. */
  sweep(frames) {
    const { radiansPerFrame, leftCopy, rightCopy } = this;
    const centres = this.centreFrames.render(frames);
    const sweeps = this.sweepFrames.render(frames);
    let { sine, cosine } = this;
    for (let frame = 0; frame < frames; frame++) {
      // Walks a point around a circle, which spares two calls of Math.sin a frame.
      sine += cosine * radiansPerFrame;
      cosine -= sine * radiansPerFrame;
      leftCopy.delays[frame] = centres[frame] + sweeps[frame] * sine;
      rightCopy.delays[frame] = centres[frame] + sweeps[frame] * cosine;
    }
    this.sine = sine;
    this.cosine = cosine;
  }

  addCopy(signal, { line, delays }, frames) {
    const feedbacks = this.feedback.values;
    const inputGains = this.inputGain.values;
    for (let frame = 0; frame < frames; frame++) {
      const copy = line.readBetween(frame, delays[frame]);
      line.write(frame, signal[frame] * inputGains[frame] + copy * feedbacks[frame]);
      signal[frame] = (signal[frame] + copy) * Math.SQRT1_2;
    }
    line.advance(frames);
  }
}
