import { BLOCK_FRAMES } from '../block.js';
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
    this.lines = this.paths.map(({ line }) => line);
    this.memoryFrames = this.paths.at(-1).longestFrames;
    // A block for each path, end to end: one array is quicker to read from than eight.
    this.arrived = new Float64Array(this.paths.length * BLOCK_FRAMES);
    this.lowCut = new LowCut(sampleRate, LOW_CUT_HZ);
    this.leftDiffuser = new Diffuser(sampleRate, room.leftDiffusersMs);
    this.rightDiffuser = new Diffuser(sampleRate, room.rightDiffusersMs);
    this.inputGain = new BlockRamp(sampleRate);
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
    this.inputGain.moveTo(1 / buildUp);
    this.level.moveTo(level);
  }

  reset() {
    for (let path = 0; path < this.paths.length; path++) this.paths[path].reset();
    this.lowCut.reset();
    this.leftDiffuser.reset();
    this.rightDiffuser.reset();
    this.inputGain.jumpToTarget();
    this.level.jumpToTarget();
  }

  process(left, right, frames) {
    const { paths } = this;
    this.lowCut.process(left, right, frames);
    this.leftDiffuser.process(left, frames);
    this.rightDiffuser.process(right, frames);
    for (let path = 0; path < paths.length; path++) {
      paths[path].receive(this.arrived, path * BLOCK_FRAMES, frames);
    }
    this.scatter(left, right, frames);
    for (let path = 0; path < paths.length; path++) paths[path].line.advance(frames);
  }

  /**
   * Sends every path the new sound and an equal share of what arrived by all eight. The signs are
   * a Hadamard matrix, which loses no power and favours no path. Two other mixes are the output.
   */
  scatter(left, right, frames) {
    const { arrived } = this;
    // An array pattern here would allocate an iterator.
    const { 0: toA, 1: toB, 2: toC, 3: toD, 4: toE, 5: toF, 6: toG, 7: toH } = this.lines;
    const inputGains = this.inputGain.render(frames);
    const levels = this.level.render(frames);
    for (let frame = 0; frame < frames; frame++) {
      const a = arrived[frame];
      const b = arrived[frame + BLOCK_FRAMES];
      const c = arrived[frame + 2 * BLOCK_FRAMES];
      const d = arrived[frame + 3 * BLOCK_FRAMES];
      const e = arrived[frame + 4 * BLOCK_FRAMES];
      const f = arrived[frame + 5 * BLOCK_FRAMES];
      const g = arrived[frame + 6 * BLOCK_FRAMES];
      const h = arrived[frame + 7 * BLOCK_FRAMES];
      const newLeft = left[frame] * inputGains[frame];
      const newRight = right[frame] * inputGains[frame];

      toA.write(frame, a + b + c + d + e + f + g + h + newLeft);
      toB.write(frame, a - b + c - d + e - f + g - h + newRight);
      toC.write(frame, a + b - c - d + e + f - g - h + newRight);
      toD.write(frame, a - b - c + d + e - f - g + h + newLeft);
      toE.write(frame, a + b + c + d - e - f - g - h + newRight);
      toF.write(frame, a - b + c - d - e + f - g + h + newLeft);
      toG.write(frame, a + b - c - d - e - f + g + h + newLeft);
      toH.write(frame, a - b - c + d - e + f + g - h + newRight);

      left[frame] = (a + b - c - d + e + f + g + h) * levels[frame];
      right[frame] = (a - b + c - d + e - f - g + h) * levels[frame];
    }
  }
}
