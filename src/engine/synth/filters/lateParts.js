// The component values of the late (OTA) filters, from the netlists in test/circuit/late.
import { divider, parallel } from './components.js';

const PAD = { seriesOhms: 10e3, shuntOhms: 220 };
const AMPLIFIER_INPUT_OHMS = 3.3e3 + 220;

/** The share of a voltage that reaches a transconductor's input. */
export const PAD_SHARE = divider(PAD.seriesOhms, PAD.shuntOhms);

export const PEAK_SERIES_OHMS = 8.2e3;

/** The op-amp stage after the PEAK pot. */
export const LIMITER = { bufferGain: 1, gainOhms: 10e3, legOhms: 3.3e3, diodesEachWay: 3 };

/**
 * The two filters are one circuit. The low-pass takes its input at the top, through a second
 * resistor into the first pad, and the high-pass at the foot of the end capacitor.
 */
export const WIRING = {
  highpass: {
    topShare: 0,
    footShare: 1,
    firstPadShare: PAD_SHARE,
    loadOhms: PAD.seriesOhms + PAD.shuntOhms,
  },
  lowpass: {
    topShare: 1,
    footShare: 0,
    firstPadShare: divider(PAD.seriesOhms, parallel(PAD.seriesOhms, PAD.shuntOhms)),
    loadOhms: AMPLIFIER_INPUT_OHMS,
  },
};
