/** MurmurHash3's finaliser, as a whole number below 2^24. */
function scramble(count, seed) {
  let bits = count ^ Math.imul(seed + 1, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return bits >>> 8;
}

const STEP_ORDERS = {
  forward: (count, stepCount) => count % stepCount,
  backward: (count, stepCount) => stepCount - 1 - (count % stepCount),
  pingPong(count, stepCount) {
    const roundTrip = Math.max(1, 2 * (stepCount - 1));
    const along = count % roundTrip;
    return along < stepCount ? along : roundTrip - along;
  },
  random: (count, stepCount, seed) => scramble(count, seed) % stepCount,
  forwardSkipAlternate: (count, stepCount) => (2 * count) % stepCount,
  oneShot: (count, stepCount) => (count < stepCount ? count : null),
};

/**
 * The step, from 0, that a sequencer channel or drum part plays after `count` clock steps, or null
 * while it rests. It keeps no state, so a tie can look a step ahead even in random mode.
 */
export function stepAt({ mode, stepCount }, count, seed) {
  return STEP_ORDERS[mode](count, stepCount, seed);
}
