/** Copies part of an array. `to.set(from.subarray(…))` would allocate a view each time. */
export function copyValues(from, fromStart, to, toStart, count) {
  for (let at = 0; at < count; at++) to[toStart + at] = from[fromStart + at];
}

/** The same, and quicker where the part is usually a whole block. */
export function copyFrames(block, blockStart, to, toStart, count) {
  if (count === block.length) to.set(block, toStart);
  else copyValues(block, blockStart, to, toStart, count);
}
