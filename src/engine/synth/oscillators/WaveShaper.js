import { BLOCK_FRAMES } from '../../block.js';
import { EDGE_LEAD_FRAMES, ROW_TAPS, ROWS_PER_FRAME } from '../../dsp/edgeTables.js';
import { copyValues } from '../../dsp/copyValues.js';
import { Signal } from '../patching/Signal.js';

/** Where a block's first plain sample goes. */
export const FIRST_SAMPLE = 2 * EDGE_LEAD_FRAMES;

// How far an edge can ring on past the last plain sample of its block.
const SPILL_SAMPLES = ROW_TAPS - FIRST_SAMPLE;

// The ring has the most in a frame: three from a pulse whose width moves, and two from the square.
const MAX_EDGES = 5 * BLOCK_FRAMES;

/**
 * What the waves have in common. A wave's `draw` writes its plain shape into `samples`, as one
 * straight line of two samples a frame, lists the edges that it passed, and returns their count.
 * This class rounds those edges off, so that the wave has no false tones.
 */
export class WaveShaper {
  outputs = { wave: new Signal(2) };
  samples = new Float64Array(2 * BLOCK_FRAMES + ROW_TAPS);
  spill = new Float64Array(SPILL_SAMPLES);
  edgeFrames = new Int32Array(MAX_EDGES);
  /** How far into its frame each edge comes, from 0 to 1. */
  edgeOffsets = new Float64Array(MAX_EDGES);
  edgeSizes = new Float64Array(MAX_EDGES);
  playedCount = 0;
  spillCount = 0;

  constructor(inputs, edgeTable) {
    this.inputs = inputs;
    this.edgeTable = edgeTable;
    this.outputs.wave.values = this.samples;
    this.outputs.wave.finish(false);
  }

  reset() {
    this.playedCount = 0;
    this.spillCount = 0;
  }

  render(frames) {
    const { samples, playedCount, spillCount } = this;
    // The wave is played late, so the last block left its end, and the ringing of its edges.
    copyValues(samples, playedCount + FIRST_SAMPLE, this.spill, 0, spillCount);
    samples.copyWithin(0, playedCount, playedCount + FIRST_SAMPLE);
    samples.fill(0, FIRST_SAMPLE + 2 * frames, ROW_TAPS + 2 * frames);

    const edgeCount = this.drawBlock(frames);
    if (playedCount === 0) this.leadIn();
    this.addSpill(spillCount);
    this.roundOffEdges(edgeCount);

    const ringsUntil = edgeCount ? 2 * this.edgeFrames[edgeCount - 1] + SPILL_SAMPLES : spillCount;
    this.spillCount = Math.max(ringsUntil - 2 * frames, 0);
    this.playedCount = 2 * frames;
  }

  drawBlock(frames) {
    const { phase, speed } = this.inputs;
    return this.draw(phase.read(), speed.read(), speed.isSteady ? 1 : frames, frames);
  }

  /** Nothing was drawn before the first block, so the wave starts from a level line. */
  leadIn() {
    const { samples } = this;
    for (let at = 0; at < FIRST_SAMPLE; at++) samples[at] = samples[FIRST_SAMPLE];
  }

  addSpill(count) {
    const { samples, spill } = this;
    for (let at = 0; at < count; at++) samples[FIRST_SAMPLE + at] += spill[at];
  }

  roundOffEdges(edgeCount) {
    for (let edge = 0; edge < edgeCount; edge++) this.roundOff(edge);
  }

  /** Adds a blend of the two rows of the table that lie either side of the edge's offset. */
  roundOff(edge) {
    const { samples, edgeTable } = this;
    const position = this.edgeOffsets[edge] * ROWS_PER_FRAME;
    const row = position | 0;
    const nextWeight = this.edgeSizes[edge] * (position - row);
    const weight = this.edgeSizes[edge] - nextWeight;
    const start = 2 * this.edgeFrames[edge];
    for (let tap = 0, cell = row * ROW_TAPS; tap < ROW_TAPS; tap++, cell++) {
      samples[start + tap] += weight * edgeTable[cell] + nextWeight * edgeTable[cell + ROW_TAPS];
    }
  }
}
