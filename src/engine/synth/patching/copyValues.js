/** Copies part of an array. `to.set(from.subarray(…))` would allocate a view each time. */
export function copyValues(from, fromStart, to, toStart, count) {
  for (let at = 0; at < count; at++) to[toStart + at] = from[fromStart + at];
}
