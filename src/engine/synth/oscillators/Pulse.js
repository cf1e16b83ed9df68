import { JUMP_TABLE } from '../../dsp/edgeTables.js';
import { Comparator } from './Comparator.js';
import { FIRST_SAMPLE, WaveCanvas } from './WaveCanvas.js';

/**
 * A wave of two levels, which flips whenever one of its comparators does. With one comparator it
 * is a pulse. With two it is their exclusive-or, which the panel calls "ring".
 */
export class Pulse {
  canvas = new WaveCanvas(JUMP_TABLE);
  outputs = { wave: this.canvas.signal };

  /** Each of `comparatorInputs` is `{ phase, speed, width }`. */
  constructor(comparatorInputs, peakVolts) {
    this.inputs = comparatorInputs.flatMap(Object.values);
    this.comparators = comparatorInputs.map((inputs) => new Comparator(inputs));
    this.peakVolts = peakVolts;
  }

  reset() {
    this.canvas.reset();
    for (const comparator of this.comparators) comparator.reset();
  }

  render(frames) {
    const { canvas, comparators } = this;
    let startsHigh = false;
    let edgeCount = 0;
    for (let at = 0; at < comparators.length; at++) {
      startsHigh = startsHigh !== comparators[at].startsHigh();
      edgeCount = comparators[at].listFlips(canvas, edgeCount, frames);
    }
    sortEdges(canvas, edgeCount);

    const samples = canvas.startBlock(frames);
    let volts = startsHigh ? this.peakVolts : -this.peakVolts;
    for (let frame = 0, at = FIRST_SAMPLE, edge = 0; frame < frames; frame++, at += 2) {
      samples[at] += volts;
      samples[at + 1] += volts;
      while (edge < edgeCount && canvas.edgeFrames[edge] === frame) {
        volts = -volts;
        canvas.edgeSizes[edge++] = 2 * volts;
      }
    }
    canvas.smoothEdges(edgeCount);
  }
}

/** An insertion sort, since the edges are few and the built-in sort would allocate. */
function sortEdges({ edgeFrames, edgeOffsets }, edgeCount) {
  for (let edge = 1; edge < edgeCount; edge++) {
    const frame = edgeFrames[edge];
    const offset = edgeOffsets[edge];
    let at = edge;
    for (; at > 0 && edgeFrames[at - 1] + edgeOffsets[at - 1] / 2 > frame + offset / 2; at--) {
      edgeFrames[at] = edgeFrames[at - 1];
      edgeOffsets[at] = edgeOffsets[at - 1];
    }
    edgeFrames[at] = frame;
    edgeOffsets[at] = offset;
  }
}
