import { PCM_FULL_SCALE } from '../../utils/wav.js';
import { KEEPS_BOX } from '../dsp/boxed.js';

// Band-limited interpolation (J. O. Smith): each output is the sum of the samples around it,
// weighted by a Blackman-windowed sinc that is read from a table.
const ZERO_CROSSINGS = 12;
const POINTS_PER_CROSSING = 256;

// Reading faster widens the sinc, so that it removes what would alias, and costs as much more.
// Past three octaves up the sinc stays as it is.
const MAX_WIDENING = 8;

const blackmanWindow = (angle) => 0.42 + 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle);

const SINC = Float64Array.from({ length: ZERO_CROSSINGS * POINTS_PER_CROSSING + 2 }, (_, point) => {
  if (point === 0) return 1;
  const angle = (Math.PI * point) / POINTS_PER_CROSSING;
  return (Math.sin(angle) / angle) * blackmanWindow(angle / ZERO_CROSSINGS);
});

const NO_PCM = new Int16Array(0);

/** Reads stereo PCM at any speed, with no audible aliases or images. */
export class SampleReader {
  speed = KEEPS_BOX;

  /** A drum part's readers share one KeptHit. */
  constructor(kept) {
    this.kept = kept;
    this.start(NO_PCM, 1);
  }

  get isFinished() {
    return 2 * this.framesRead * this.speed >= this.pcm.length;
  }

  /** `speed` is frames of `pcm` for each frame read. */
  start(pcm, speed) {
    this.pcm = pcm;
    this.speed = speed;
    this.framesRead = 0;
    this.kept.makeRoomFor(this);
  }

  /** Reads silence past the end. */
  read(left, right, frames) {
    if (this.speed === 1) {
      this.copy(left, right, frames);
    } else if (this.kept.has(this, frames)) {
      this.kept.recall(this, left, right, frames);
    } else {
      this.interpolate(left, right, frames);
      this.kept.keep(this, left, right, frames);
    }
    this.framesRead += frames;
  }

  copy(left, right, frames) {
    const { pcm } = this;
    for (let frame = 0, at = 2 * this.framesRead; frame < frames; frame++, at += 2) {
      left[frame] = at < pcm.length ? pcm[at] / PCM_FULL_SCALE : 0;
      right[frame] = at < pcm.length ? pcm[at + 1] / PCM_FULL_SCALE : 0;
    }
  }

  interpolate(left, right, frames) {
    const { pcm, speed, framesRead } = this;
    const widening = Math.min(Math.max(speed, 1), MAX_WIDENING);
    const reachFrames = ZERO_CROSSINGS * widening;
    const pointsPerFrame = POINTS_PER_CROSSING / widening;
    const scale = 1 / (widening * PCM_FULL_SCALE);
    for (let frame = 0; frame < frames; frame++) {
      const centre = (framesRead + frame) * speed;
      const first = Math.max(0, Math.ceil(centre - reachFrames));
      const last = Math.min(pcm.length / 2 - 1, Math.floor(centre + reachFrames));
      let leftSum = 0;
      let rightSum = 0;
      for (let source = first; source <= last; source++) {
        const point = Math.abs(source - centre) * pointsPerFrame;
        const below = point | 0;
        const weight = SINC[below] + (point - below) * (SINC[below + 1] - SINC[below]);
        leftSum += weight * pcm[2 * source];
        rightSum += weight * pcm[2 * source + 1];
      }
      // Rounded as `kept` will round it, so that the first hit equals the rest.
      left[frame] = Math.fround(leftSum * scale);
      right[frame] = Math.fround(rightSum * scale);
    }
  }
}
