import { JUMP_TABLE } from '../../dsp/edgeTables.js';
import { Comparator } from './Comparator.js';
import { FIRST_SAMPLE, WaveShaper } from './WaveShaper.js';

/**
 * A wave of two levels, which flips whenever one of its comparators does. With one comparator it
 * is a pulse. With two it is their exclusive-or, which the panel calls "ring".
 */
export class Pulse extends WaveShaper {
  /** Each comparator takes `{ phase, speed, width }`. */
  constructor(peakVolts, first, second = null) {
    super([...Object.values(first), ...Object.values(second ?? {})], JUMP_TABLE);
    this.first = new Comparator(first);
    this.second = second && new Comparator(second);
    this.peakVolts = peakVolts;
  }

  reset() {
    super.reset();
    this.first.reset();
    this.second?.reset();
  }

  drawBlock(frames) {
    const { first, second } = this;
    let edgeCount = first.listFlips(this, 0, frames);
    if (second) edgeCount = second.listFlips(this, edgeCount, frames);
    const startsHigh = second ? first.startedHigh !== second.startedHigh : first.startedHigh;
    sortEdges(this, edgeCount);
    this.drawLevels(startsHigh, edgeCount, frames);
    return edgeCount;
  }

  drawLevels(startsHigh, edgeCount, frames) {
    const { samples } = this;
    let volts = startsHigh ? this.peakVolts : -this.peakVolts;
    let at = FIRST_SAMPLE;
    for (let edge = 0; edge <= edgeCount; edge++) {
      const end = FIRST_SAMPLE + 2 * (edge < edgeCount ? this.edgeFrames[edge] + 1 : frames);
      for (; at < end; at += 2) samples[at] = samples[at + 1] = volts;
      volts = -volts;
      this.edgeSizes[edge] = 2 * volts;
    }
  }
}

/** An insertion sort, since the edges are few and the built-in sort would allocate. */
function sortEdges({ edgeFrames, edgeOffsets }, edgeCount) {
  for (let edge = 1; edge < edgeCount; edge++) {
    const frame = edgeFrames[edge];
    const offset = edgeOffsets[edge];
    let at = edge;
    for (; at > 0 && edgeFrames[at - 1] >= frame; at--) {
      if (edgeFrames[at - 1] === frame && edgeOffsets[at - 1] <= offset) break;
      edgeFrames[at] = edgeFrames[at - 1];
      edgeOffsets[at] = edgeOffsets[at - 1];
    }
    edgeFrames[at] = frame;
    edgeOffsets[at] = offset;
  }
}
