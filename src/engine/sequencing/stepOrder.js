import { randomTable } from '../dsp/randomTable.js';

// A prime, and twice the steps of the longest song. A hash would do without a table, but its 32-bit
// numbers are too big for a web view to hold without allocating.
const DICE_COUNT = 8191;
const DICE = Uint16Array.from(randomTable(1, DICE_COUNT), (signed) => 2 ** 15 * (signed + 1));

/** Each seed starts from its own place in the table. */
const throwDice = (count, seed) => DICE[(DICE[seed % DICE_COUNT] + count) % DICE_COUNT];

const STEP_ORDERS = {
  forward: (count, stepCount) => count % stepCount,
  backward: (count, stepCount) => stepCount - 1 - (count % stepCount),
  pingPong(count, stepCount) {
    const roundTrip = Math.max(1, 2 * (stepCount - 1));
    const along = count % roundTrip;
    return along < stepCount ? along : roundTrip - along;
  },
  random: (count, stepCount, seed) => throwDice(count, seed) % stepCount,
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
