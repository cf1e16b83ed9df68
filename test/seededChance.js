import { SeededRandom } from '../src/engine/dsp/SeededRandom.js';

/** Random choices that are the same on every run with this seed. */
export function createChance(seed) {
  const random = new SeededRandom(seed);
  const share = () => (random.nextSigned() + 1) / 2;
  const below = (count) => Math.floor(share() * count);
  const pick = (choices) => choices[below(choices.length)];
  // About a third of all knobs are at one end or the other.
  const position = () => (share() < 1 / 3 ? pick([0, 1]) : share());
  return { share, below, pick, position };
}
