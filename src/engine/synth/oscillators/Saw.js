import { JUMP_TABLE } from '../../dsp/edgeTables.js';
import { OSCILLATOR_VOLTS } from '../volts.js';
import { FIRST_SAMPLE, WaveCanvas } from './WaveCanvas.js';

const SWING_VOLTS = 2 * OSCILLATOR_VOLTS;

/** The core's own wave: it falls through each cycle, and jumps back up. */
export class Saw {
  canvas = new WaveCanvas(JUMP_TABLE);
  outputs = { wave: this.canvas.signal };

  constructor({ phase, speed }) {
    this.inputs = { phase, speed };
  }

  reset() {
    this.canvas.reset();
  }

  render(frames) {
    const { canvas } = this;
    const phases = this.inputs.phase.read();
    const speeds = this.inputs.speed.read();
    const samples = canvas.startBlock(frames);
    let edgeCount = 0;
    for (let frame = 0, at = FIRST_SAMPLE; frame < frames; frame++, at += 2) {
      const phase = phases[frame];
      samples[at] += SWING_VOLTS * (0.5 - phase);
      samples[at + 1] += SWING_VOLTS * (0.5 - phase - 0.5 * speeds[frame]);
      if (phases[frame + 1] < phase) {
        canvas.edgeFrames[edgeCount] = frame;
        canvas.edgeOffsets[edgeCount] = (1 - phase) / speeds[frame];
        canvas.edgeSizes[edgeCount++] = SWING_VOLTS;
      }
    }
    canvas.smoothEdges(edgeCount);
  }
}
