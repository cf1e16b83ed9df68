// The lines that the panel draws of signals, as SVG paths.
import sum from 'lodash/sum.js';

const HEADROOM = 1.15;
const LONGEST_AUDIO_SECONDS = 0.15;
const LEAST_AUDIO_VOLTS = 0.2;
const LEAST_CONTROL_VOLTS = 5;

/** A path through `[x, y]` corners. */
const pathThrough = (corners) =>
  `M${corners.map(([x, y]) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`).join('L')}`;

/** A scope reading, with 0 V across the middle. The scale widens only for a signal that needs it. */
export function scopeTrace({ points, seconds }, { width, height }) {
  const leastVolts = seconds > LONGEST_AUDIO_SECONDS ? LEAST_CONTROL_VOLTS : LEAST_AUDIO_VOLTS;
  const edgeVolts = HEADROOM * Math.max(leastVolts, ...points.map(Math.abs));
  const spacing = width / (points.length - 1);
  return pathThrough(
    points.map((volts, index) => [index * spacing, ((1 - volts / edgeVolts) * height) / 2])
  );
}

/** An envelope's outline from its knobs' positions, which keep short and long times both legible. */
export function envelopeTrace(stages, { width, height }) {
  const { delay = 0, attack, decay = 0, sustain = 1, hold = 0, release } = stages;
  const keyDown = 0.5;
  const lengths = [0, delay, attack, decay, keyDown + hold, release];
  const levels = [0, 0, 1, sustain, sustain, 0];
  const timeAt = (index) => sum(lengths.slice(0, index + 1)) / sum(lengths);
  return pathThrough(levels.map((level, index) => [timeAt(index) * width, (1 - level) * height]));
}
