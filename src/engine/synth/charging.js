// A capacitor that charges through a resistor covers the same share of what is left in each frame.

export const shareForTimeConstant = (seconds, sampleRate) =>
  1 - Math.exp(-1 / (seconds * sampleRate));

/** For a curve that comes within 1 % of its target in `seconds`, as the panel's times do. */
export const shareForSettling = (seconds, sampleRate) =>
  shareForTimeConstant(seconds / Math.log(100), sampleRate);

export const shareForCutoff = (hertz, sampleRate) =>
  shareForTimeConstant(1 / (2 * Math.PI * hertz), sampleRate);
