import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { randomTable } from '../../dsp/randomTable.js';
import { Signal } from '../patching/Signal.js';

const MAX_OCTAVES = 8 / 1200;
const LEG_SECONDS = 0.9;
// The route repeats after about four minutes.
const ROUTE_POINTS = 256;

/** An oscillator's slow wander out of tune, in octaves: a line from one random point to the next. */
export class Drift {
  outputs = { octaves: new Signal() };

  constructor(panel, seed) {
    this.inputs = { depth: panel.smoothed('drift', (share) => share * MAX_OCTAVES) };
    this.route = randomTable(seed, ROUTE_POINTS);
    this.legFrames = Math.round(LEG_SECONDS * panel.sampleRate);
    this.reset();
  }

  reset() {
    this.leg = 0;
    this.framesLeft = 0;
    this.position = FLOAT_ZERO;
    this.slope = FLOAT_ZERO;
  }

  render(frames) {
    const { depth } = this.inputs;
    const { octaves } = this.outputs;
    if (depth.isZero) octaves.values[0] = 0;
    else this.stray(depth.read(), octaves.values, frames);
    octaves.finish(depth.isZero);
  }

  stray(depths, octaves, frames) {
    let { position, slope, framesLeft } = this;
    for (let frame = 0; frame < frames; frame++, framesLeft--) {
      if (framesLeft === 0) {
        framesLeft = this.legFrames;
        this.leg = (this.leg + 1) % this.route.length;
        slope = (this.route[this.leg] - position) / framesLeft;
      }
      position += slope;
      octaves[frame] = depths[frame] * position;
    }
    this.position = position;
    this.slope = slope;
    this.framesLeft = framesLeft;
  }
}
