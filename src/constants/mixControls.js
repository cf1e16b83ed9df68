// Knobs and faders outside the synth. Each takes its `name` from the strip, part or step it is on.
import { noteName } from '../utils/notes.js';
import { linearRange, taperedRange, wholeNumberRange } from '../utils/ranges.js';
import { formatLevel, formatPan, formatShare } from '../utils/units.js';
import { DRUM_ROOT_NOTE, MAX_LEVEL } from './studio.js';

const control = (label, range, format, init) => ({ label, range, format, init });

export const LEVEL = control('Level', taperedRange(MAX_LEVEL, 2), formatLevel, 1);
export const PAN = control('Pan', linearRange(-1, 1), formatPan, 0);
export const DRUM_VOLUME = control('Volume', linearRange(0, 1), formatShare, 0.8);
export const DRUM_NOTE = control('Note', wholeNumberRange(0, 127), noteName, DRUM_ROOT_NOTE);
