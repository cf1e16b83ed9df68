import { SeededRandom } from './SeededRandom.js';

/** Seeded numbers from -1 to 1, for randomness that is too faint or slow to hear repeat. */
export function randomTable(seed, length) {
  const random = new SeededRandom(seed);
  return new Float64Array(length).map(() => random.nextSigned());
}
