/**
 * Numbers that have faded almost to zero ("denormals") are many times slower to compute with.
 * Adding this to a filter's input keeps all that it stores above them.
 */
export const DENORMAL_GUARD = 1e-20;
