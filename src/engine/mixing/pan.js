import { boxed } from '../dsp/boxed.js';

const leftGain = (pan) => Math.sin((Math.min(1, 1 - pan) * Math.PI) / 2);

/**
 * Pan runs from -1 (left) to 1 (right). The centre is unity on both sides, and turning away from
 * a side fades it out along a quarter of a sine wave.
 */
export const panGains = (pan) => boxed({ left: leftGain(pan), right: leftGain(-pan) });

export const CENTRE = panGains(0);
