import times from 'lodash/times.js';
import { FILE_SAMPLE_RATE } from '../constants/studio.js';

const COLUMN_COUNT = 96;
// A picture this small needs few samples. The stride is odd, so it reads both channels in turn.
const STRIDE = 5;

function peakBetween(pcm, from, to) {
  let peak = 0;
  for (let at = from; at < to; at += STRIDE) peak = Math.max(peak, Math.abs(pcm[at]));
  return peak;
}

/** A sample's length, and its `levels` from start to end, of which the loudest is 1. */
export function outlineOf(pcm) {
  const startOf = (column) => Math.floor((column * pcm.length) / COLUMN_COUNT);
  const peaks = times(COLUMN_COUNT, (column) =>
    peakBetween(pcm, startOf(column), startOf(column + 1))
  );
  const loudest = Math.max(1, ...peaks);
  return {
    levels: peaks.map((peak) => peak / loudest),
    seconds: pcm.length / 2 / FILE_SAMPLE_RATE,
  };
}
