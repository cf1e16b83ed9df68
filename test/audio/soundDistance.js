// How unlike two sounds are, whatever their volume.
import mean from 'lodash/mean.js';
import range from 'lodash/range.js';
import { RATE } from './measure.js';
import { spectrum } from './spectrum.js';

// Closer together at the start, where a drum has all of its character.
const MOMENTS_SECONDS = [0, 0.02, 0.05, 0.1, 0.2, 0.35, 0.55, 0.8, 1.1, 1.5];
const WINDOW_FRAMES = 2048;
const BAND_RATIO = 2 ** (2 / 3);
const BAND_STARTS_HZ = range(13).map((band) => 45 * BAND_RATIO ** band);
const FLOOR_DB = -50;

function bandLevelsDb(samples, seconds) {
  const start = Math.round(seconds * RATE);
  const { binHz, db } = spectrum(samples.subarray(start, start + WINDOW_FRAMES), RATE);
  return BAND_STARTS_HZ.map((hz) =>
    Math.max(...db.subarray(hz / binHz, (hz * BAND_RATIO) / binHz))
  );
}

/** A coarse spectrogram of a sound's first two seconds, in dB below its loudest cell. */
export function outlineOf(samples) {
  const cells = MOMENTS_SECONDS.flatMap((seconds) => bandLevelsDb(samples, seconds));
  const loudest = Math.max(...cells);
  return cells.map((level) => Math.max(level - loudest, FLOOR_DB));
}

/** The RMS difference between two outlines, over the cells where either is heard. */
export function distanceDb(one, other) {
  const heard = range(one.length).filter((cell) => Math.max(one[cell], other[cell]) > FLOOR_DB);
  return Math.sqrt(mean(heard.map((cell) => (one[cell] - other[cell]) ** 2)));
}
