import { SeededRandom } from '../dsp/SeededRandom.js';

/** Seeded numbers from -1 to 1, for a module whose randomness is too faint or slow to hear repeat. */
export function randomTable(seed, length) {
  const random = new SeededRandom(seed);
  return new Float64Array(length).map(() => random.nextSigned());
}
