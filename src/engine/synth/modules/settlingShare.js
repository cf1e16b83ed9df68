import { lagShare } from '../../dsp/conversions.js';

/**
 * A capacitor that charges through a resistor covers the same share of what is left in each frame.
 * This share brings it within 1 % of its target in `seconds`, which is what the panel's times mean.
 */
export const settlingShare = (seconds, sampleRate) => lagShare(seconds / Math.log(100), sampleRate);
