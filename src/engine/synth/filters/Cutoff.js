import clamp from 'lodash/clamp.js';
import memoize from 'lodash/memoize.js';
import { BLOCK_FRAMES } from '../../block.js';
import { Curve } from './Curve.js';

const CENTRE_HZ = 500;

export const cutoffOctaves = (cutoffHz) => Math.log2(cutoffHz / CENTRE_HZ);

const REACH_OCTAVES = cutoffOctaves(20000);
const HIGHEST_TUNED_HZ = 10000;

/**
 * How far the cutoff turns in half a step, in radians. Solving in steps pulls high frequencies flat,
 * and a stretch can put just one back in tune: the cutoff, unless that would spoil what is below it.
 */
function paceOf(cutoffHz, stepRate) {
  const tunedHz = Math.min(cutoffHz, HIGHEST_TUNED_HZ);
  return (cutoffHz / tunedHz) * Math.tan((Math.PI * tunedHz) / stepRate);
}

// The curve runs level beyond the knob's range, so looking a cutoff up also limits it.
const paceCurveFor = memoize((stepRate) => {
  const hertzAt = (octaves) => CENTRE_HZ * 2 ** clamp(octaves, -REACH_OCTAVES, REACH_OCTAVES);
  return new Curve((octaves) => paceOf(hertzAt(octaves), stepRate), 2 * REACH_OCTAVES);
});

/** Turns each frame's cutoff, in octaves from the centre, into a pace for each of its steps. */
export class Cutoff {
  constructor(sampleRate, stepsPerFrame) {
    this.stepsPerFrame = stepsPerFrame;
    this.curve = paceCurveFor(stepsPerFrame * sampleRate);
    this.paces = new Float64Array(stepsPerFrame * BLOCK_FRAMES);
    this.reset();
  }

  reset() {
    this.lastPace = NaN;
    this.lastOctaves = NaN;
    // The highest cutoff of the last block.
    this.highestOctaves = NaN;
    this.isSteady = false;
  }

  follow(octaves, frames) {
    const wasSteady = this.isSteady;
    this.isSteady = this.staysPut(octaves, frames);
    if (!this.isSteady) this.lookUp(octaves, frames);
    else if (!wasSteady) this.hold();
  }

  staysPut(octaves, frames) {
    const { lastOctaves } = this;
    for (let frame = 0; frame < frames; frame++) {
      if (octaves[frame] !== lastOctaves) return false;
    }
    return true;
  }

  hold() {
    for (let step = 0; step < this.paces.length; step++) this.paces[step] = this.lastPace;
    this.highestOctaves = this.lastOctaves;
  }

  lookUp(octaves, frames) {
    const { curve, paces, stepsPerFrame } = this;
    const { slopes, intercepts } = curve;
    const framesPerStep = 1 / stepsPerFrame;
    let { lastPace } = this;
    let highest = octaves[0];
    for (let frame = 0, step = 0; frame < frames; frame++) {
      const segment = curve.segmentAt(octaves[frame]);
      const pace = intercepts[segment] + slopes[segment] * octaves[frame];
      const rise = Number.isNaN(lastPace) ? 0 : framesPerStep * (pace - lastPace);
      // Two steps a turn, so that the usual two need only one turn.
      for (let left = stepsPerFrame; left > 0; left -= 2) {
        paces[step++] = pace - (left - 1) * rise;
        paces[step++] = pace - (left - 2) * rise;
      }
      lastPace = pace;
      if (octaves[frame] > highest) highest = octaves[frame];
    }
    this.lastPace = lastPace;
    this.lastOctaves = octaves[frames - 1];
    this.highestOctaves = highest;
  }
}
