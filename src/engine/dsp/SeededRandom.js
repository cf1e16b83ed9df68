/** Marsaglia's 32-bit xorshift: the same numbers from the same seed, on every device. */
export class SeededRandom {
  constructor(seed) {
    // A typed cell, because a plain field would box values that need all 32 bits.
    this.state = new Int32Array(1);
    this.startFrom(seed);
  }

  startFrom(seed) {
    // Knuth's multiplier spreads neighbouring seeds apart. The state must never be zero.
    this.state[0] = Math.imul(seed + 1, 0x9e3779b1) | 1;
  }

  /** Evenly spread from -1 up to, but not including, 1. */
  nextSigned() {
    let bits = this.state[0];
    bits ^= bits << 13;
    bits ^= bits >>> 17;
    bits ^= bits << 5;
    this.state[0] = bits;
    return bits / 2 ** 31;
  }
}
