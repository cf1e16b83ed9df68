import { CORNER_TABLE } from '../../dsp/edgeTables.js';
import { OSCILLATOR_VOLTS } from '../volts.js';
import { FIRST_SAMPLE, WaveCanvas } from './WaveCanvas.js';

const VOLTS_PER_CYCLE = 4 * OSCILLATOR_VOLTS;

/** The saw through a full-wave rectifier, which folds its lower half upward. */
export class Triangle {
  canvas = new WaveCanvas(CORNER_TABLE);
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
      const isFalling = phase < 0.5;
      const voltsPerFrame = (isFalling ? -VOLTS_PER_CYCLE : VOLTS_PER_CYCLE) * speeds[frame];
      const volts = VOLTS_PER_CYCLE * (Math.abs(0.5 - phase) - 0.25);
      samples[at] += volts;
      samples[at + 1] += volts + 0.5 * voltsPerFrame;
      const endsFalling = phases[frame + 1] < 0.5;
      if (endsFalling !== isFalling) {
        canvas.edgeFrames[edgeCount] = frame;
        canvas.edgeOffsets[edgeCount] = ((isFalling ? 0.5 : 1) - phase) / speeds[frame];
        canvas.edgeSizes[edgeCount++] = -2 * voltsPerFrame;
      }
    }
    canvas.smoothEdges(edgeCount);
  }
}
