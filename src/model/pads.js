// A place on a pad is `{ x, y }`, each from 0 to 1, counted from its lower left corner.
import { SCALES } from '../constants/scales.js';
import { C3 } from '../utils/notes.js';
import { linearRange } from '../utils/ranges.js';

/** The performance pad's lanes: two octaves of the scale, from the key note to the key note. */
export function padNotes(key, scale) {
  const octave = SCALES[scale].semitones.map((semitone) => C3 + key + semitone);
  return [...octave, ...octave.map((note) => note + 12), octave[0] + 24];
}

export const laneAt = (x, laneCount) => Math.min(Math.floor(x * laneCount), laneCount - 1);

/** The knob positions, by control id, that a finger on the parameter pad stands for. */
export function padControlsAt(pads, { x, y }) {
  return {
    [pads.xTarget]: linearRange(pads.xMin, pads.xMax).toValue(x),
    [pads.yTarget]: linearRange(pads.yMin, pads.yMax).toValue(y),
  };
}

/** Gives the 'x' or 'y' axis a new target, over that control's whole range. */
export function setPadTarget(pads, axis, controlId) {
  if (controlId === pads.xTarget || controlId === pads.yTarget) return;
  Object.assign(pads, { [`${axis}Target`]: controlId, [`${axis}Min`]: 0, [`${axis}Max`]: 1 });
}
