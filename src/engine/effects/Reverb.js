import { BlockRamp } from '../dsp/BlockRamp.js';
import { decibelsToGain, lowpassShare } from '../dsp/conversions.js';
import { Diffuser } from './parts/Diffuser.js';
import { LowCut } from './parts/LowCut.js';
import { ReverbPath } from './parts/ReverbPath.js';

// No length is a simple multiple of another, so that echoes never pile up into a flutter.
export const HALL = {
  pathsMs: [37.1, 53.3, 71.9, 88.7, 107.3, 127.9, 149.3, 173.9],
  leftDiffusersMs: [4.3, 7.9, 13.7, 23.3],
  rightDiffusersMs: [4.9, 8.9, 12.7, 21.1],
  dullingHz: 8000,
};

export const PLATE = {
  pathsMs: [11.3, 19.7, 29.3, 37.9, 47.9, 59.3, 71.3, 83.9],
  leftDiffusersMs: [1.7, 3.1, 5.3, 8.3],
  rightDiffusersMs: [1.9, 3.7, 4.7, 7.9],
  dullingHz: 20000,
};

// A reverb's time is how long its tail takes to fall this far.
const DECAY_DB = -60;
// Deep bass would only turn the tail to mud.
const LOW_CUT_HZ = 120;
// Eight unrelated signals add up to this much more than one.
const SCATTER_GAIN = Math.sqrt(8);

/**
 * A feedback delay network, after Jot and Chaigne: sound travels eight paths of different lengths,
 * and what arrives by each is scattered into all eight again, so the echoes multiply into a wash.
 */
export class Reverb {
  constructor(sampleRate, room) {
    const dullingShare = lowpassShare(room.dullingHz, sampleRate);
    this.paths = room.pathsMs.map((ms) => new ReverbPath(sampleRate, ms / 1000, dullingShare));
    this.memoryFrames = Math.ceil(this.paths.at(-1).longestFrames);
    this.lowCut = new LowCut(sampleRate, LOW_CUT_HZ);
    this.leftDiffuser = new Diffuser(sampleRate, room.leftDiffusersMs);
    this.rightDiffuser = new Diffuser(sampleRate, room.rightDiffusersMs);
    this.level = new BlockRamp(sampleRate);
  }

  tune({ time, level }) {
    let keptPower = 0;
    for (const path of this.paths) {
      const gain = decibelsToGain((DECAY_DB * path.seconds) / time);
      path.gain.moveTo(gain / SCATTER_GAIN);
      keptPower += gain ** 2 / this.paths.length;
    }
    // A longer tail piles up more sound. Dividing by that keeps Time from acting as a volume knob.
    const buildUp = Math.sqrt(keptPower / (1 - keptPower));
    this.level.moveTo(level / buildUp);
  }

  reset() {
    for (let path = 0; path < this.paths.length; path++) this.paths[path].reset();
    this.lowCut.reset();
    this.leftDiffuser.reset();
    this.rightDiffuser.reset();
    this.level.jumpToTarget();
  }

  process(left, right, frames) {
    const { paths } = this;
    this.lowCut.process(left, right, frames);
    this.leftDiffuser.process(left, frames);
    this.rightDiffuser.process(right, frames);
    for (let path = 0; path < paths.length; path++) paths[path].receive(frames);
    this.scatter(left, right, frames);
    for (let path = 0; path < paths.length; path++) paths[path].line.advance(frames);
  }

  /**
   * Sends every path the new sound and an equal share of what arrived by all eight. The signs are
   * a Hadamard matrix, which loses no power and favours no path. Two more rows are the output.
   */
  scatter(left, right, frames) {
    // An array pattern here would allocate an iterator.
    const { 0: a, 1: b, 2: c, 3: d, 4: e, 5: f, 6: g, 7: h } = this.paths;
    const levels = this.level.render(frames);
    for (let frame = 0; frame < frames; frame++) {
      const abSum = a.arrived[frame] + b.arrived[frame];
      const abGap = a.arrived[frame] - b.arrived[frame];
      const cdSum = c.arrived[frame] + d.arrived[frame];
      const cdGap = c.arrived[frame] - d.arrived[frame];
      const efSum = e.arrived[frame] + f.arrived[frame];
      const efGap = e.arrived[frame] - f.arrived[frame];
      const ghSum = g.arrived[frame] + h.arrived[frame];
      const ghGap = g.arrived[frame] - h.arrived[frame];
      const newLeft = left[frame];
      const newRight = right[frame];

      a.line.write(frame, abSum + cdSum + efSum + ghSum + newLeft);
      b.line.write(frame, abGap + cdGap + efGap + ghGap + newRight);
      c.line.write(frame, abSum - cdSum + efSum - ghSum + newRight);
      d.line.write(frame, abGap - cdGap + efGap - ghGap + newLeft);
      e.line.write(frame, abSum + cdSum - efSum - ghSum + newRight);
      f.line.write(frame, abGap + cdGap - efGap - ghGap + newLeft);
      g.line.write(frame, abSum - cdSum - efSum + ghSum + newLeft);
      h.line.write(frame, abGap - cdGap - efGap + ghGap + newRight);

      left[frame] = (abSum - cdSum + efSum + ghSum) * levels[frame];
      right[frame] = (abGap + cdGap + efGap - ghGap) * levels[frame];
    }
  }
}
