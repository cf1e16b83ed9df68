/** Bars from the first to the last that holds a pattern; 0 for an empty song. */
export function songLength(arrangement) {
  return arrangement.findLastIndex(({ patternIndex }) => patternIndex !== null) + 1;
}
