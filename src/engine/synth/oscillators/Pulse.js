import { JUMP_TABLE } from '../../dsp/edgeTables.js';
import { Comparator } from './Comparator.js';
import { FIRST_SAMPLE, WaveShaper } from './WaveShaper.js';

/**
 * A wave of two levels, which flips whenever one of its comparators does. With one comparator it
 * is a pulse. With two it is their exclusive-or, which the panel calls "ring".
 */
export class Pulse extends WaveShaper {
  /** Each of `comparatorInputs` is `{ phase, speed, width }`. */
  constructor(comparatorInputs, peakVolts) {
    super(comparatorInputs.flatMap(Object.values), JUMP_TABLE);
    this.comparators = comparatorInputs.map((inputs) => new Comparator(inputs));
    this.peakVolts = peakVolts;
  }

  reset() {
    super.reset();
    for (const comparator of this.comparators) comparator.reset();
  }

  draw(samples, frames) {
    const { comparators } = this;
    let startsHigh = false;
    let edgeCount = 0;
    for (let at = 0; at < comparators.length; at++) {
      startsHigh = startsHigh !== comparators[at].startsHigh();
      edgeCount = comparators[at].listFlips(this, edgeCount, frames);
    }
    sortEdges(this, edgeCount);

    let volts = startsHigh ? this.peakVolts : -this.peakVolts;
    let at = FIRST_SAMPLE;
    for (let edge = 0; edge <= edgeCount; edge++) {
      const end = FIRST_SAMPLE + 2 * (edge < edgeCount ? this.edgeFrames[edge] + 1 : frames);
      for (; at < end; at += 2) samples[at] = samples[at + 1] = volts;
      volts = -volts;
      this.edgeSizes[edge] = 2 * volts;
    }
    return edgeCount;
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
