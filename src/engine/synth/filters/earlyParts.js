// The component values of the early (transistor) filters, from the netlists in test/circuit/early.
import { divider } from './components.js';

export const TRANSISTOR = { forwardBeta: 206.7, reverseBeta: 4.21 };
export const MID_FARADS = 3.3e-9;
export const END_FARADS = 1e-9;

/** The buffer and the op-amp stage after the end node. */
export const LIMITER = {
  bufferGain: 1.082,
  bandwidthHz: 3e6,
  gainOhms: 270e3,
  legOhms: 4.7e3,
  legFarads: 10e-6,
  diodesEachWay: 1,
};

/** From the PEAK pot's wiper to the foot of the mid capacitor. */
export const RETURN = { seriesOhms: 5.6e3, leadFarads: 1e-9, shuntOhms: 220 };

const PAD = { highpassOhms: 20e3, lowpassOhms: 2.2e3, shuntOhms: 47 };
const AMPLIFIER_INPUT_OHMS = 6.2e3 + 220;

/**
 * The two filters are one circuit. The low-pass takes its input at the top of the first transistor,
 * and the high-pass at the foot of the end capacitor.
 */
export const WIRING = {
  highpass: {
    topShare: 0,
    footShare: divider(PAD.highpassOhms, PAD.shuntOhms),
    footOhms: PAD.shuntOhms,
    loadOhms: PAD.lowpassOhms + PAD.shuntOhms,
  },
  lowpass: {
    topShare: divider(PAD.lowpassOhms, PAD.shuntOhms),
    footShare: 0,
    footOhms: 0,
    loadOhms: AMPLIFIER_INPUT_OHMS,
  },
};
