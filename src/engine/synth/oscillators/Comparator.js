import { FLOAT_ZERO } from '../../dsp/floatZero.js';

/** High while an oscillator's ramp is below `width`, a share of the cycle that may be moving. */
export class Comparator {
  lastWidth = FLOAT_ZERO;
  startedHigh = false;

  constructor({ phase, speed, width }) {
    this.phase = phase;
    this.speed = speed;
    this.width = width;
  }

  reset() {
    this.lastWidth = 0;
  }

  /** Lists this block's flips after the first `edgeCount` edges, and returns the new count. */
  listFlips(shaper, edgeCount, frames) {
    const { phase, speed, width } = this;
    return this.compare(phase.read(), speed.read(), width.read(), shaper, edgeCount, frames);
  }

  compare(phases, speeds, widths, { edgeFrames, edgeOffsets }, edgeCount, frames) {
    let count = edgeCount;
    // How far the ramp is past the width. Both move in a straight line within a frame.
    let lead = phases[0] - this.lastWidth;
    this.startedHigh = lead < 0;
    for (let frame = 0; frame < frames; frame++) {
      const endPhase = phases[frame] + speeds[frame];
      const restarts = endPhase >= 1;
      const nextLead = (restarts ? endPhase - 1 : endPhase) - widths[frame];
      const leadWithoutRestart = restarts ? nextLead + 1 : nextLead;
      if (lead < 0 ? leadWithoutRestart >= 0 : leadWithoutRestart < 0) {
        edgeFrames[count] = frame;
        edgeOffsets[count++] = lead / (lead - leadWithoutRestart);
      }
      if (restarts) {
        edgeFrames[count] = frame;
        edgeOffsets[count++] = (1 - phases[frame]) / speeds[frame];
      }
      // A pulse so narrow that it ends in the frame where it began.
      if (restarts && nextLead >= 0) {
        edgeFrames[count] = frame;
        edgeOffsets[count++] = (1 - lead) / (leadWithoutRestart - lead);
      }
      lead = nextLead;
    }
    this.lastWidth = widths[frames - 1];
    return count;
  }
}
