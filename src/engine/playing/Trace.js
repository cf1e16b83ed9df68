import { FLOAT_ZERO } from '../dsp/floatZero.js';

export const SCOPE_POINTS = 96;

// A stride is the number of recorded values from one point of the picture to the next.
const MIN_STRIDE = 1 / 4;
const MAX_STRIDE = 32;
const FIRST_STRIDE = 8;
const LENGTH = 2 * MAX_STRIDE * SCOPE_POINTS;

// The time scale holds while it shows this many cycles, so a wavering pitch does not shake it.
const FEWEST_CYCLES = 1.7;
const MOST_CYCLES = 5;

// A cycle must swing through most of the signal's range, so ripple and resonance are not counted.
const TROUGH_SHARE = 0.3;
const CREST_SHARE = 0.85;

/** The recent history of a voltage, and a picture of it with an oscilloscope's trigger. */
export class Trace {
  /** Cycles that come more often than `fastHertz` count as fast. */
  constructor(valuesPerSecond, fastHertz) {
    this.valuesPerSecond = valuesPerSecond;
    this.fastHertz = fastHertz;
    this.trough = this.crest = FLOAT_ZERO;
    this.volts = new Float32Array(LENGTH);
    this.oldest = 0;
    this.stride = FIRST_STRIDE;
    // A cycle takes at least two values: its trough and its crest.
    const starts = new Float64Array(LENGTH / 2);
    this.cycles = { starts, count: 0, stride: FLOAT_ZERO, areFast: false };
  }

  clear(volts) {
    this.volts.fill(volts);
    this.stride = FIRST_STRIDE;
  }

  record(signal, count) {
    for (let index = 0; index < count; index++) {
      this.volts[this.oldest] = signal[index];
      this.oldest = (this.oldest + 1) % LENGTH;
    }
  }

  /** Time counts from the oldest value. */
  voltsAt(time) {
    return this.volts[(this.oldest + time) % LENGTH];
  }

  findSwing() {
    let lowest = Infinity;
    let highest = -Infinity;
    for (let time = LENGTH / 2; time < LENGTH; time++) {
      lowest = Math.min(lowest, this.voltsAt(time));
      highest = Math.max(highest, this.voltsAt(time));
    }
    this.trough = lowest + TROUGH_SHARE * (highest - lowest);
    this.crest = lowest + CREST_SHARE * (highest - lowest);
  }

  /** The times at which a cycle rose to its crest, and the stride that would show a few cycles. */
  findCycles() {
    this.findSwing();
    const { cycles, trough, crest } = this;
    const { starts } = cycles;
    let count = 0;
    let isArmed = false;
    for (let time = 0; time < LENGTH; time++) {
      const volts = this.voltsAt(time);
      if (volts < trough) isArmed = true;
      if (!isArmed || volts <= crest) continue;
      isArmed = false;
      starts[count++] = time - (volts - crest) / (volts - this.voltsAt(time - 1));
    }
    if (count < 2) return null;
    const last = count - 1;
    const firstRecent = Math.max(0, count - 2 * MOST_CYCLES);
    const period = (starts[last] - starts[firstRecent]) / (last - firstRecent);
    const cyclesShown = (this.stride * SCOPE_POINTS) / period;
    const fits = cyclesShown >= FEWEST_CYCLES && cyclesShown <= MOST_CYCLES;
    const stride = fits ? this.stride : 2 ** Math.ceil(Math.log2((2 * period) / SCOPE_POINTS));
    cycles.count = count;
    cycles.stride = Math.min(Math.max(stride, MIN_STRIDE), MAX_STRIDE);
    cycles.areFast = this.valuesPerSecond / period > this.fastHertz;
    return cycles;
  }

  /** Fills `picture`, which `standsStill` on one of `cycles`, or else scrolls. */
  draw(cycles, standsStill, picture) {
    if (cycles) this.stride = cycles.stride;
    const { stride } = this;
    const span = stride * SCOPE_POINTS;
    const latestStart = LENGTH - 1 - span;
    // Scrolling by whole strides keeps each point on the same recorded value, so none flickers.
    let start = latestStart - (this.oldest % stride);
    const candidates = standsStill ? cycles.count : 0;
    for (let cycle = 0; cycle < candidates; cycle++) {
      const time = cycles.starts[cycle];
      if (time <= latestStart && time > latestStart - span) start = time;
    }
    for (let point = 0; point < SCOPE_POINTS; point++) {
      const time = start + point * stride;
      const before = this.voltsAt(Math.floor(time));
      picture.points[point] = before + (time % 1) * (this.voltsAt(Math.ceil(time)) - before);
    }
    picture.seconds = span / this.valuesPerSecond;
  }
}
