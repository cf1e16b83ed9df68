export const decibelsToGain = (decibels) => 10 ** (decibels / 20);

export const semitonesToRatio = (semitones) => 2 ** (semitones / 12);

export const beatsToSeconds = (beats, bpm) => (beats * 60) / bpm;

/**
 * A capacitor that charges through a resistor covers the same share of what is left in each frame:
 * `value += share * (input - value)`. This share takes it 63 % of the way in `seconds`.
 */
export const lagShare = (seconds, sampleRate) => 1 - Math.exp(-1 / (seconds * sampleRate));

/** The same, to come within 1 % in `seconds`, which is what the panel's times mean. */
export const settlingShare = (seconds, sampleRate) => lagShare(seconds / Math.log(100), sampleRate);

/** The same, for a lag that serves as a gentle low-pass filter. */
export const lowpassShare = (cutoffHz, sampleRate) =>
  lagShare(1 / (2 * Math.PI * cutoffHz), sampleRate);

// At half the sample rate and above, a filter's numbers would grow without end.
const HIGHEST_SHARE_OF_RATE = 0.49;

/** How fast a filter that steps by the trapezoidal rule must move to have exactly this cutoff. */
export const filterSpeed = (cutoffHz, sampleRate) =>
  Math.tan(Math.PI * Math.min(cutoffHz / sampleRate, HIGHEST_SHARE_OF_RATE));
