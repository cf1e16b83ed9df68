// Measurements of level and time. Levels are in dB, where 0 dB is a sample value of 1.
import { spectrum } from './spectrum.js';

export const RATE = 44100;

export const decibels = (gain) => 20 * Math.log10(gain);

export const centsBetween = (hz, referenceHz) => 1200 * Math.log2(hz / referenceHz);

export const between = (samples, fromSeconds, toSeconds, rate = RATE) =>
  samples.slice(Math.round(fromSeconds * rate), Math.round(toSeconds * rate));

export const peak = (samples) => samples.reduce((most, x) => Math.max(most, Math.abs(x)), 0);

export const rms = (samples) =>
  Math.sqrt(samples.reduce((sum, x) => sum + x * x, 0) / samples.length);

export const peakDb = (samples) => decibels(peak(samples));

export const rmsDb = (samples) => decibels(rms(samples));

/** The biggest jump from one sample to the next: a click shows as a jump above the tone's own. */
export const largestStep = (samples) => peak(samples.slice(1).map((x, at) => x - samples[at]));

/** The frames where the signal rises above `threshold` after `quietFrames` below it. */
export function onsets(samples, { threshold = 0.01, quietFrames = 441 } = {}) {
  const frames = [];
  let lastLoudFrame = -Infinity;
  samples.forEach((x, frame) => {
    if (Math.abs(x) <= threshold) return;
    if (frame - lastLoudFrame > quietFrames) frames.push(frame);
    lastLoudFrame = frame;
  });
  return frames;
}

/** The frequency about which the signal's power balances: how bright it is. */
export function centroidHz(samples, rate = RATE) {
  const { binHz, db } = spectrum(samples, rate);
  const powers = db.map((level) => 10 ** (level / 10));
  const weighted = powers.reduce((sum, power, bin) => sum + power * bin * binHz, 0);
  return weighted / powers.reduce((sum, power) => sum + power, 0);
}

/** The level at one frequency, where 0 dB is a sine of peak 1. */
export function levelAtDb(samples, hz, rate = RATE) {
  const { binHz, db } = spectrum(samples, rate);
  return db[Math.round(hz / binHz)];
}

export function sine(hz, seconds, amplitude = 1, rate = RATE) {
  const sampleAt = (_, frame) => amplitude * Math.sin((2 * Math.PI * hz * frame) / rate);
  return Float64Array.from({ length: Math.round(seconds * rate) }, sampleAt);
}
