// Parts and rules that both filter circuits share.
import { Curve } from './Curve.js';

/** The voltage that multiplies a junction's current by e, at 27 °C. */
export const THERMAL_VOLTS = 0.0258649;
export const OP_AMP_GAIN = 1e5;
export const COUPLING_FARADS = 33e-6;

const DIODE = { saturationAmps: 10e-9, slopeFactor: 1.95 };
const SOLVED_VOLTS = 1e-10;

export const parallel = (ohms, otherOhms) => (ohms * otherOhms) / (ohms + otherOhms);

/** The share of a voltage that is left between two resistors in series. */
export const divider = (upperOhms, lowerOhms) => lowerOhms / (upperOhms + lowerOhms);

/**
 * Output volts against input volts of a non-inverting amplifier with diodes both ways across its
 * gain resistor. Its gain falls as the diodes conduct, which is what limits the resonance.
 */
export function solveLimiter(limiter, openLoopGain, reachVolts) {
  const { bufferGain, gainOhms, legOhms, diodesEachWay } = limiter;
  const kneeVolts = diodesEachWay * DIODE.slopeFactor * THERMAL_VOLTS;
  const pairAmps = 2 * DIODE.saturationAmps;
  const inputPerAmp = legOhms * (1 + 1 / openLoopGain);
  const ampsAt = (volts) => volts / gainOhms + pairAmps * Math.sinh(volts / kneeVolts);
  const siemensAt = (volts) => 1 / gainOhms + (pairAmps / kneeVolts) * Math.cosh(volts / kneeVolts);

  function outputAt(inputVolts) {
    // Newton's method, starting as if the diodes carried all of the current.
    let diodeVolts = kneeVolts * Math.asinh(inputVolts / inputPerAmp / pairAmps);
    let step;
    do {
      const error = inputPerAmp * ampsAt(diodeVolts) + diodeVolts / openLoopGain - inputVolts;
      step = error / (inputPerAmp * siemensAt(diodeVolts) + 1 / openLoopGain);
      diodeVolts -= step;
    } while (Math.abs(step) > SOLVED_VOLTS);
    return diodeVolts + legOhms * ampsAt(diodeVolts);
  }

  return new Curve((volts) => outputAt(bufferGain * volts), reachVolts);
}
