import memoize from 'lodash/memoize.js';
import { BLOCK_FRAMES } from '../../block.js';
import { Curve } from './Curve.js';

const CENTRE_HZ = 500;
const REACH_OCTAVES = Math.log2(20000 / CENTRE_HZ);

export const cutoffOctaves = (cutoffHz) => Math.log2(cutoffHz / CENTRE_HZ);

// Stepping through time pulls high frequencies flat. The tangent puts the cutoff back in tune.
const paceCurveFor = memoize((stepRate) => {
  const paceAt = (octaves) => Math.tan((Math.PI * CENTRE_HZ * 2 ** octaves) / stepRate);
  return new Curve(paceAt, REACH_OCTAVES);
});

/** Turns a cutoff for each frame into a pace for each of its two steps: radians per half step. */
export class Cutoff {
  constructor(stepRate) {
    this.curve = paceCurveFor(stepRate);
    this.paces = new Float64Array(2 * BLOCK_FRAMES);
    this.reset();
  }

  reset() {
    this.lastPace = 0;
  }

  follow(octaves, frames) {
    const { curve, paces } = this;
    let { lastPace } = this;
    for (let frame = 0; frame < frames; frame++) {
      const inRange = Math.max(-REACH_OCTAVES, Math.min(octaves[frame], REACH_OCTAVES));
      const segment = curve.segmentAt(inRange);
      const pace = curve.intercepts[segment] + curve.slopes[segment] * inRange;
      paces[2 * frame] = (lastPace + pace) / 2;
      paces[2 * frame + 1] = pace;
      lastPace = pace;
    }
    this.lastPace = lastPace;
  }
}
