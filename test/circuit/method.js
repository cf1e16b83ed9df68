// What the measurements of the netlists and of the app's filters have in common.
//
// Every case has id, filter ("lowpass" or "highpass"), cutoffHz, peak and a kind:
//   "response"     takes frequenciesHz;           gives gainDb, one per frequency
//   "harmonics"    takes inputHz and inputVolts;  gives levelsDb, harmonics 1 to 7
//   "oscillation"  takes nothing more;            gives frequencyHz and rmsVolts
// inputVolts is the sine's peak, and levelsDb is in dB relative to 1 V peak.
// A table is a list of cases with "expected" added, so a table is also a valid list of cases.
import { readFileSync } from 'node:fs';
import mean from 'lodash/mean.js';
import round from 'lodash/round.js';
import { rms } from '../audio/measure.js';

export const SETTLE_SECONDS = 0.5;
export const CYCLES_MEASURED = 16;
export const HARMONICS = [1, 2, 3, 4, 5, 6, 7];
export const KICK_VOLTS = 0.5;
export const SILENCE_VOLTS = 1e-5;
export const SILENT = { frequencyHz: null, rmsVolts: 0 };

const HARMONIC_RANGE_DB = 70;

export function rmsAboutMean(samples) {
  const centre = mean(samples);
  return rms(samples.map((volts) => volts - centre));
}

/** A harmonic too far below the strongest is given as null. */
export function reportHarmonics(levelsDb) {
  const floor = Math.max(...levelsDb) - HARMONIC_RANGE_DB;
  return { levelsDb: levelsDb.map((db) => (db < floor ? null : round(db, 3))) };
}

export const reportOscillation = (hertz, volts) => ({
  frequencyHz: round(hertz, 3),
  rmsVolts: round(volts, 5),
});

/** The pitch of rows of [seconds, volts]. */
export function zeroCrossingHertz(rows) {
  const times = [];
  for (let i = 1; i < rows.length; i += 1) {
    const [[t0, v0], [t1, v1]] = [rows[i - 1], rows[i]];
    if (v0 < 0 && v1 >= 0) times.push(t0 - (v0 * (t1 - t0)) / (v1 - v0));
  }
  return (times.length - 1) / (times.at(-1) - times[0]);
}

export const readTable = (path) => JSON.parse(readFileSync(path, 'utf8'));

export const readCases = (path) =>
  readTable(path).map(({ expected, stability, ...testCase }) => testCase);

export const formatTable = (table) =>
  `[\n${table.map((row) => `  ${JSON.stringify(row)}`).join(',\n')}\n]`;

/** Picks the function for a case from `{ response, harmonics, oscillation }`. */
export function forKind(byKind, { id, kind }) {
  if (!Object.hasOwn(byKind, kind)) throw new Error(`${id}: unknown kind "${kind}"`);
  return byKind[kind];
}
