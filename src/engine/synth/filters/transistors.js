// The early filter's two saturated transistors (top to mid, and mid to end), by the Ebers-Moll
// equations with their common base held still. In units of the current that the cutoff sets:
//   into the mid node   MID_WEIGHT * junction(mid) - TOP_WEIGHT * junction(top) - END_WEIGHT * junction(end)
//   into the end node   junction(end) - junction(mid)
import { THERMAL_VOLTS } from './components.js';
import { TRANSISTOR } from './earlyParts.js';

export const MID_WEIGHT = 2 + 1 / TRANSISTOR.forwardBeta + 1 / TRANSISTOR.reverseBeta;
export const END_WEIGHT = TRANSISTOR.forwardBeta / (TRANSISTOR.forwardBeta + 1);
export const TOP_WEIGHT = MID_WEIGHT - END_WEIGHT;

const ROOT_VOLTS = 8 * THERMAL_VOLTS;

/**
 * In proportion to a junction's current, which is exp(-volts / THERMAL_VOLTS) of that at rest.
 * Three terms of the series, with the square completed, give its eighth root. That is within 0.3 %
 * at 26 mV, twice what the loudest rated input puts on a node, and far quicker than Math.exp.
 */
export function junction(volts) {
  const eighthRoot = (volts - ROOT_VOLTS) * (volts - ROOT_VOLTS) + ROOT_VOLTS * ROOT_VOLTS;
  const fourthRoot = eighthRoot * eighthRoot;
  const squareRoot = fourthRoot * fourthRoot;
  return squareRoot * squareRoot;
}
