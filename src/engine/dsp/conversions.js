export const decibelsToGain = (decibels) => 10 ** (decibels / 20);

export const beatsToSeconds = (beats, bpm) => (beats * 60) / bpm;

/** The share of the way to its input that a value goes each frame, to lag it by `seconds`. */
export const lagShare = (seconds, sampleRate) => 1 - Math.exp(-1 / (seconds * sampleRate));

/** The same, for a lag that serves as a gentle low-pass filter. */
export const lowpassShare = (cutoffHz, sampleRate) =>
  lagShare(1 / (2 * Math.PI * cutoffHz), sampleRate);
