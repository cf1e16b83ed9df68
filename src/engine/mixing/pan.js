// Pan runs from -1 (left) to 1 (right). The centre is unity on both sides, and turning away from
// a side fades it out along a quarter of a sine wave.

export const leftGain = (pan) => Math.sin((Math.min(1, 1 - pan) * Math.PI) / 2);

export const rightGain = (pan) => leftGain(-pan);
