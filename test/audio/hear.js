// What a listener would say of rendered audio: which note it is, and whether two takes differ.
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import { RATE } from './measure.js';
import { fundamental, spectrum } from './spectrum.js';

/** The frequency of the strongest partial. */
export function pitchHz(samples, rate = RATE) {
  const { binHz, db } = spectrum(samples, rate);
  const strongestBin = maxBy(range(1, db.length - 1), (bin) => db[bin]);
  return fundamental(samples, rate, strongestBin * binHz).hz;
}

export const noteHeard = (samples) => Math.round(69 + 12 * Math.log2(pitchHz(samples) / 440));

/** The first index where `actual` is not `expected`, or null. Jest's own diff is far too slow. */
export function firstDifference(actual, expected) {
  const index = expected.findIndex((sample, at) => sample !== actual[at]);
  return index === -1 ? null : index;
}
