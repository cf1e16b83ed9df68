// Measurements of control voltages, and of how a sound changes over time.
import { RATE } from './measure.js';

export const valueAt = (samples, seconds) => samples[Math.round(seconds * RATE)];

export const secondsUntil = (samples, isReached) => samples.findIndex(isReached) / RATE;

/** The times at which a trigger or clock goes low. One that starts low counts from the start. */
export function firingTimes(volts) {
  const isLow = (frame) => volts[frame] < 1.4;
  const frames = [...volts.keys()].filter((frame) => isLow(frame) && !isLow(frame - 1));
  return frames.map((frame) => frame / RATE);
}

/** `measure` of each run of `frames` samples, one run every `hopFrames`. */
export function overTime(samples, measure, frames, hopFrames = frames) {
  const length = Math.floor((samples.length - frames) / hopFrames) + 1;
  const runAt = (index) => samples.slice(index * hopFrames, index * hopFrames + frames);
  return Array.from({ length }, (_, index) => measure(runAt(index)));
}

export const spread = (values) =>
  values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b));
