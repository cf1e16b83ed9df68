import { BLOCK_FRAMES } from '../../block.js';
import { EDGE_LEAD_FRAMES, ROW_TAPS, ROWS_PER_FRAME } from '../../dsp/edgeTables.js';
import { Signal } from '../patching/Signal.js';

/** Where a block's first plain sample goes. */
export const FIRST_SAMPLE = 2 * EDGE_LEAD_FRAMES;

/** The ring has the most: three from a pulse whose width moves, and two from the square. */
export const MAX_EDGES = 5 * BLOCK_FRAMES;

/**
 * Where a wave shaper draws, at two samples a frame. It adds its plain wave, as one straight line
 * a frame, and lists the edges that it passed. `smoothEdges` then rounds those off.
 */
export class WaveCanvas {
  /** Longer than a block, because edges spill into the next one. */
  signal = new Signal(2 * BLOCK_FRAMES + ROW_TAPS);
  edgeFrames = new Int32Array(MAX_EDGES);
  /** How far into its frame each edge comes, from 0 to 1. */
  edgeOffsets = new Float64Array(MAX_EDGES);
  edgeSizes = new Float64Array(MAX_EDGES);
  playedSamples = 0;

  constructor(edgeTable) {
    this.edgeTable = edgeTable;
    this.signal.finish(false);
  }

  reset() {
    this.signal.values.fill(0);
  }

  /** Moves what spilled over to the front, and returns the samples to add to. */
  startBlock(frames) {
    const { values } = this.signal;
    const { playedSamples } = this;
    for (let at = 0; at < ROW_TAPS; at++) values[at] = values[playedSamples + at];
    for (let at = ROW_TAPS; at < ROW_TAPS + 2 * frames; at++) values[at] = 0;
    this.playedSamples = 2 * frames;
    return values;
  }

  smoothEdges(edgeCount) {
    const { edgeTable } = this;
    const { values } = this.signal;
    for (let edge = 0; edge < edgeCount; edge++) {
      const position = this.edgeOffsets[edge] * ROWS_PER_FRAME;
      const row = position | 0;
      const nextWeight = this.edgeSizes[edge] * (position - row);
      const weight = this.edgeSizes[edge] - nextWeight;
      const start = 2 * this.edgeFrames[edge];
      for (let tap = 0, cell = row * ROW_TAPS; tap < ROW_TAPS; tap++, cell++) {
        values[start + tap] += weight * edgeTable[cell] + nextWeight * edgeTable[cell + ROW_TAPS];
      }
    }
  }
}
