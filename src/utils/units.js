// Values as the panel prints them: short enough to stand under a knob.

const rounded = (value, places) => Number(value.toFixed(places));
const toDigits = (value, digits) => Number(value.toPrecision(digits));
const signed = (value) => (value > 0 ? `+${value}` : `${value}`);

export const formatPercent = (percent) => `${Math.round(percent)}%`;
export const formatShare = (share) => formatPercent(share * 100);
export const formatCents = (cents) => `${signed(Math.round(cents))} ct`;
export const formatDecibels = (decibels) => `${signed(rounded(decibels, 1))} dB`;
export const formatVolts = (volts) => `${rounded(volts, 1)} V`;
export const formatFeet = (feet) => `${feet}'`;

export const formatCount = (count, noun) => (count === 1 ? `1 ${noun}` : `${count} ${noun}s`);

export function formatHertz(hertz) {
  if (hertz >= 999.5) return `${rounded(hertz / 1000, 1)} kHz`;
  return `${rounded(toDigits(hertz, 3), 2)} Hz`;
}

export function formatSeconds(seconds) {
  if (seconds >= 0.9995) return `${toDigits(seconds, 3)} s`;
  return `${rounded(seconds * 1000, seconds < 0.01 ? 1 : 0)} ms`;
}

export function formatSemitones(semitones) {
  if (Math.abs(semitones) < 0.995) return formatCents(semitones * 100);
  return `${signed(toDigits(semitones, 3))} st`;
}

export function formatOctaves(octaves) {
  if (octaves > 0 && octaves < 1 / 12) return `${Math.round(octaves * 1200)} ct`;
  return `${rounded(octaves, octaves < 1 ? 2 : 1)} oct`;
}

/** A gain, where 1 is unity. */
export function formatLevel(gain) {
  return gain === 0 ? 'Off' : formatDecibels(20 * Math.log10(gain));
}

export function formatPan(pan) {
  const percent = Math.round(Math.abs(pan) * 100);
  if (percent === 0) return 'C';
  return `${pan < 0 ? 'L' : 'R'} ${percent}`;
}
