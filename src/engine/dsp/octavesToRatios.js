const MAX_OCTAVES = 16;
const STEPS_PER_OCTAVE = 64;
const POWERS = Float64Array.from(
  { length: 2 * MAX_OCTAVES * STEPS_PER_OCTAVE + 1 },
  (_, step) => 2 ** (step / STEPS_PER_OCTAVE - MAX_OCTAVES)
);

/**
 * Replaces each of the first `count` values by two to its power, within a thousandth of a cent
 * and up to 16 octaves either way. A table and two terms of the series stand in for `2 ** x`,
 * which would cost more than the oscillator it tunes.
 */
export function octavesToRatios(values, count) {
  for (let at = 0; at < count; at++) {
    const octaves = Math.min(Math.max(values[at], -MAX_OCTAVES), MAX_OCTAVES);
    const position = (octaves + MAX_OCTAVES) * STEPS_PER_OCTAVE;
    const step = position | 0;
    const rest = (position - step) * (Math.LN2 / STEPS_PER_OCTAVE);
    values[at] = POWERS[step] * (1 + rest + 0.5 * rest * rest);
  }
}
