// The length and size of an audio file, as lists show them.
import { MEGABYTE } from '../constants/mixdownLimits.js';

export function formatClock(seconds) {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export const formatDuration = (seconds) =>
  seconds < 59.95 ? `${seconds.toFixed(1)} s` : formatClock(seconds);

export const formatSize = (bytes) =>
  bytes < MEGABYTE
    ? `${Math.ceil(bytes / 1000)} kB`
    : `${Number((bytes / MEGABYTE).toFixed(1))} MB`;

export const formatFileFacts = ({ durationSec, sizeBytes }) =>
  `${formatDuration(durationSec)} · ${formatSize(sizeBytes)}`;
