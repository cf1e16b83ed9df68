import { Ramp } from '../../dsp/Ramp.js';
import { SeededRandom } from '../../dsp/SeededRandom.js';
import { Signal } from '../patching/Signal.js';

const MAX_OCTAVES = 8 / 1200;
const WANDER_SECONDS = 0.9;

/** An oscillator's slow wander out of tune, in octaves: a line from one random point to the next. */
export class Drift {
  outputs = { octaves: new Signal() };

  constructor(panel, seed) {
    this.inputs = { depth: panel.smoothed('drift', (share) => share * MAX_OCTAVES) };
    this.random = new SeededRandom(seed);
    this.wander = new Ramp(panel.sampleRate, 0, WANDER_SECONDS);
  }

  reset() {
    this.random.reset();
    this.wander.moveTo(0);
    this.wander.jumpToTarget();
  }

  render(frames) {
    const { wander } = this;
    const { depth } = this.inputs;
    const { octaves } = this.outputs;
    if (depth.isZero) {
      octaves.values[0] = 0;
    } else {
      for (let frame = 0; frame < frames; frame++) {
        if (!wander.isMoving) wander.moveTo(this.random.nextSigned());
        wander.advance(1);
        octaves.values[frame] = depth.values[frame] * wander.value;
      }
    }
    octaves.finish(depth.isZero);
  }
}
