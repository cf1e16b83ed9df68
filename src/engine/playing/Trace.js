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
  constructor(valuesPerSecond) {
    this.valuesPerSecond = valuesPerSecond;
    this.volts = new Float32Array(LENGTH);
    this.oldest = 0;
    this.stride = FIRST_STRIDE;
    // A cycle takes at least two values: its trough and its crest.
    const starts = new Float64Array(LENGTH / 2);
    this.cycles = { starts, count: 0, period: FLOAT_ZERO, hertz: FLOAT_ZERO };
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

  /** The times at which a cycle rose to its crest, and the mean time between them. */
  findCycles() {
    const { cycles } = this;
    const { starts } = cycles;
    let lowest = Infinity;
    let highest = -Infinity;
    for (let time = LENGTH / 2; time < LENGTH; time++) {
      lowest = Math.min(lowest, this.voltsAt(time));
      highest = Math.max(highest, this.voltsAt(time));
    }
    const trough = lowest + TROUGH_SHARE * (highest - lowest);
    const crest = lowest + CREST_SHARE * (highest - lowest);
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
    cycles.count = count;
    cycles.period = (starts[last] - starts[firstRecent]) / (last - firstRecent);
    cycles.hertz = this.valuesPerSecond / cycles.period;
    return cycles;
  }

  fitTo({ period }) {
    const cyclesShown = (this.stride * SCOPE_POINTS) / period;
    if (cyclesShown >= FEWEST_CYCLES && cyclesShown <= MOST_CYCLES) return;
    const stride = 2 ** Math.ceil(Math.log2((2 * period) / SCOPE_POINTS));
    this.stride = Math.min(Math.max(stride, MIN_STRIDE), MAX_STRIDE);
  }

  /** Fills `picture`, which stands still on one of `cycles`, or scrolls if there are none. */
  draw(cycles, picture) {
    const { stride } = this;
    const span = stride * SCOPE_POINTS;
    const latestStart = LENGTH - 1 - span;
    // Scrolling by whole strides keeps each point on the same recorded value, so none flickers.
    let start = latestStart - (this.oldest % stride);
    for (let cycle = 0; cycle < (cycles?.count ?? 0); cycle++) {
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
