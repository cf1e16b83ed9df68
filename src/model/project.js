import range from 'lodash/range.js';
import { MIXER_STRIP_NAMES, PATTERN_COUNT, SONG_BARS } from '../constants/studio.js';
import { createBypassedSlot } from './effectSlot.js';
import { createPattern } from './pattern.js';
import { INIT_PROGRAM } from './program.js';

/** A blank project. `createId` makes uuids and `now` is an ISO date and time. */
export function createProject({ name, createId, now }) {
  const id = createId();
  const patterns = Array(PATTERN_COUNT).fill(null);
  patterns[0] = createPattern({ id: createId(), index: 1 });
  return {
    id,
    name,
    createdAt: now,
    updatedAt: now,
    tempo: 120,
    swing: 0,
    mode: 'pattern',
    currentPattern: 1,
    keyboardWidth: 22,
    keyboardOctave: 0,
    program: { ...INIT_PROGRAM, projectId: id },
    patterns,
    // How each drum sample was made, by its sampleUri: { program, note, gateSeconds }.
    recipes: {},
    mixer: MIXER_STRIP_NAMES.map((_, strip) => ({
      channel: strip + 1,
      level: 1,
      pan: 0,
      mute: false,
      solo: false,
    })),
    master: { effect: createBypassedSlot('reverb1'), level: 1 },
    arrangement: range(1, SONG_BARS + 1).map((bar) => ({ bar, patternIndex: null })),
    // The parameter pad's minimums and maximums are knob positions, 0 to 1.
    pads: {
      key: 0,
      scale: 'minorPentatonic',
      xTarget: 'lowpassCutoff',
      yTarget: 'lowpassPeak',
      xMin: 0.3,
      xMax: 1,
      yMin: 0,
      yMax: 0.8,
    },
  };
}
