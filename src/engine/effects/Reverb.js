import { BlockRamp } from '../dsp/BlockRamp.js';
import { decibelsToGain, lowpassShare } from './parts/conversions.js';
import { Diffuser } from './parts/Diffuser.js';
import { ReverbPath } from './parts/ReverbPath.js';
import { StereoFilter } from './parts/StereoFilter.js';

// No length is a simple multiple of another, so that echoes never pile up into a flutter.
export const HALL = {
  pathsMs: [37.1, 53.3, 71.9, 88.7, 107.3, 127.9, 149.3, 173.9],
  leftDiffusersMs: [4.3, 7.9, 13.7, 23.3],
  rightDiffusersMs: [4.9, 8.9, 12.7, 21.1],
  dullingHz: 7000,
};

export const PLATE = {
  pathsMs: [11.3, 19.7, 29.3, 37.9, 47.9, 59.3, 71.3, 83.9],
  leftDiffusersMs: [1.7, 3.1, 5.3, 8.3],
  rightDiffusersMs: [1.9, 3.7, 4.7, 7.9],
  dullingHz: 16000,
};

// A reverb's time is how long its tail takes to fall this far.
const DECAY_DB = -60;
// Deep bass would only turn the tail to mud.
const LOW_CUT = { hz: 90, q: Math.SQRT1_2, high: 1 };

/**
 * A feedback delay network, after Jot and Chaigne: sound travels eight paths of different lengths,
 * and what arrives by each is scattered into all eight again, so the echoes multiply into a wash.
 */
export class Reverb {
  constructor(sampleRate, room) {
    const dullingShare = lowpassShare(room.dullingHz, sampleRate);
    this.paths = room.pathsMs.map((ms) => new ReverbPath(sampleRate, ms / 1000, dullingShare));
    this.memoryFrames = Math.ceil(this.paths.at(-1).longestFrames);
    this.lowCut = new StereoFilter(sampleRate);
    this.lowCut.tune(LOW_CUT);
    this.leftDiffuser = new Diffuser(sampleRate, room.leftDiffusersMs);
    this.rightDiffuser = new Diffuser(sampleRate, room.rightDiffusersMs);
    this.level = new BlockRamp(sampleRate);
  }

  tune({ time, level }) {
    let keptPower = 0;
    for (const path of this.paths) {
      const gain = decibelsToGain((DECAY_DB * path.seconds) / time);
      path.gain.moveTo(gain);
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
    scatter(paths, frames);
    for (let path = 0; path < paths.length; path++) {
      paths[path].send(path % 2 === 0 ? left : right, frames);
    }

    // Each scattered signal holds all eight paths with its own signs, so any two make a wide pair.
    const leftTail = paths[2].signal;
    const rightTail = paths[7].signal;
    const levels = this.level.render(frames);
    for (let frame = 0; frame < frames; frame++) {
      left[frame] = leftTail[frame] * levels[frame];
      right[frame] = rightTail[frame] * levels[frame];
    }
  }
}

/** Gives every path an equal share of every other and keeps their power: a Hadamard transform. */
function scatter(paths, frames) {
  for (let distance = 1; distance < paths.length; distance *= 2) {
    for (let group = 0; group < paths.length; group += 2 * distance) {
      for (let path = group; path < group + distance; path++) {
        sumAndDifference(paths[path].signal, paths[path + distance].signal, frames);
      }
    }
  }
}

function sumAndDifference(first, second, frames) {
  for (let frame = 0; frame < frames; frame++) {
    const sum = first[frame] + second[frame];
    const difference = first[frame] - second[frame];
    first[frame] = sum * Math.SQRT1_2;
    second[frame] = difference * Math.SQRT1_2;
  }
}
