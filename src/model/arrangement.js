import { SONG_BARS } from '../constants/studio.js';

export const SONG_LIMIT_MESSAGE = `Song limit: ${SONG_BARS} bars`;

/**
 * The arrangement with a pattern, or null to erase, on the bars from one to the other in either
 * order. It stops at the song limit, and is the same array if no bar changes.
 */
export function withBarsSet(arrangement, oneBar, otherBar, patternIndex) {
  const [first, last] = [Math.min(oneBar, otherBar), Math.max(oneBar, otherBar)];
  const changes = (entry) =>
    entry.bar >= first && entry.bar <= last && entry.patternIndex !== patternIndex;
  if (!arrangement.some(changes)) return arrangement;
  return arrangement.map((entry) => (changes(entry) ? { ...entry, patternIndex } : entry));
}
