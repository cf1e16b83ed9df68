import { CORNER_TABLE } from '../../dsp/edgeTables.js';
import { OSCILLATOR_VOLTS } from '../volts.js';
import { FIRST_SAMPLE, WaveShaper } from './WaveShaper.js';

const VOLTS_PER_CYCLE = 4 * OSCILLATOR_VOLTS;

/** The saw through a full-wave rectifier, which folds its lower half upward. */
export class Triangle extends WaveShaper {
  constructor({ phase, speed }) {
    super({ phase, speed }, CORNER_TABLE);
  }

  draw(phases, speeds, speedFrames, frames) {
    const { samples } = this;
    let speed = 0;
    let edgeCount = 0;
    for (let frame = 0, at = FIRST_SAMPLE; frame < frames; frame++, at += 2) {
      if (frame < speedFrames) speed = speeds[frame];
      const phase = phases[frame];
      const isFalling = phase < 0.5;
      const cornerPhase = isFalling ? 0.5 : 1;
      const voltsPerFrame = (isFalling ? -VOLTS_PER_CYCLE : VOLTS_PER_CYCLE) * speed;
      const volts = VOLTS_PER_CYCLE * (Math.abs(0.5 - phase) - 0.25);
      samples[at] = volts;
      samples[at + 1] = volts + 0.5 * voltsPerFrame;
      if (phase + speed >= cornerPhase) {
        this.edgeFrames[edgeCount] = frame;
        this.edgeOffsets[edgeCount] = (cornerPhase - phase) / speed;
        this.edgeSizes[edgeCount++] = -2 * voltsPerFrame;
      }
    }
    return edgeCount;
  }
}
