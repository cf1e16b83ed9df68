// The meter's face in its own units. The needles turn about a pivot below its lower edge.
export const FACE = { width: 320, height: 160 };
export const PIVOT = { x: 160, y: 236 };
export const SCALE_RADIUS = 184;

const HALF_SWEEP_DEGREES = 41;
const FULL_SCALE_GAIN = 10 ** (3 / 20);
const END_STOP = 1.04;

/** A moving coil turns in step with the voltage, so the low decibels crowd together. */
export function needleDegrees(gain) {
  const deflection = Math.min(gain / FULL_SCALE_GAIN, END_STOP);
  return (2 * deflection - 1) * HALF_SWEEP_DEGREES;
}

/** The point of the face at `radius` from the pivot, on the needle's line at a VU reading. */
export function pointAtVu(vu, radius) {
  const radians = (needleDegrees(10 ** (vu / 20)) * Math.PI) / 180;
  return { x: PIVOT.x + radius * Math.sin(radians), y: PIVOT.y - radius * Math.cos(radians) };
}
