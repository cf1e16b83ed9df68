import { JUMP_TABLE } from '../../dsp/edgeTables.js';
import { OSCILLATOR_VOLTS } from '../volts.js';
import { FIRST_SAMPLE, WaveShaper } from './WaveShaper.js';

const SWING_VOLTS = 2 * OSCILLATOR_VOLTS;

/** The core's own wave: it falls through each cycle, and jumps back up. */
export class Saw extends WaveShaper {
  constructor({ phase, speed }) {
    super({ phase, speed }, JUMP_TABLE);
  }

  draw(phases, speeds, speedFrames, frames) {
    const { samples } = this;
    let speed = 0;
    let edgeCount = 0;
    for (let frame = 0, at = FIRST_SAMPLE; frame < frames; frame++, at += 2) {
      if (frame < speedFrames) speed = speeds[frame];
      const phase = phases[frame];
      samples[at] = SWING_VOLTS * (0.5 - phase);
      samples[at + 1] = SWING_VOLTS * (0.5 - phase - 0.5 * speed);
      if (phase + speed >= 1) {
        this.edgeFrames[edgeCount] = frame;
        this.edgeOffsets[edgeCount] = (1 - phase) / speed;
        this.edgeSizes[edgeCount++] = SWING_VOLTS;
      }
    }
    return edgeCount;
  }
}
