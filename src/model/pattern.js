import range from 'lodash/range.js';
import { DRUM_VOLUME } from '../constants/mixControls.js';
import { DRUM_PART_COUNT, DRUM_ROOT_NOTE, STEPS_PER_BAR } from '../constants/studio.js';
import { C3 } from '../utils/notes.js';
import { STEP_RANGES } from './destinations.js';

const everyStep = (value) => Array(STEPS_PER_BAR).fill(value);

function createChannel(channel, destination, value, triggerSource) {
  return {
    channel,
    destination,
    steps: everyStep(STEP_RANGES[destination].toPosition(value)),
    switches: everyStep('off'),
    stepCount: STEPS_PER_BAR,
    mode: 'forward',
    triggerSource,
  };
}

/** A part with no steps on, which sounds like `kitPart` if there is one. */
function createPart(part, kitPart) {
  return {
    part,
    steps: everyStep(false),
    stepCount: STEPS_PER_BAR,
    mode: 'forward',
    note: kitPart?.note ?? DRUM_ROOT_NOTE,
    volume: kitPart?.volume ?? DRUM_VOLUME.init,
    pan: kitPart?.pan ?? 0,
    mute: false,
    solo: false,
    sampleUri: kitPart?.sampleUri ?? null,
    sourceProgramId: kitPart?.sourceProgramId ?? null,
  };
}

/** A silent pattern, with the drum kit of `kitPattern` if there is one. */
export function createPattern({ id, index, kitPattern }) {
  return {
    id,
    index,
    name: `Pattern ${index}`,
    channels: [
      createChannel(1, 'note', C3, 'step'),
      createChannel(2, 'volume', 1, 'channel'),
      createChannel(3, 'pan', 0, 'channel'),
    ],
    parts: range(DRUM_PART_COUNT).map((row) => createPart(row + 1, kitPattern?.parts[row])),
  };
}

/** The pattern being edited. It always exists; slots that were never opened hold null. */
export const editedPattern = (project) => project.patterns[project.currentPattern - 1];

/** Opens a slot for editing. `newId` names the pattern if this is its first opening. */
export function selectPattern(project, index, newId) {
  const kitPattern = editedPattern(project);
  project.patterns[index - 1] ??= createPattern({ id: newId, index, kitPattern });
  project.currentPattern = index;
}

const isSoloed = (part) => part.solo;

/** A solo silences the drum parts without one, and a mute outranks a solo. */
export function isPartHeard({ parts }, row) {
  const { mute, solo } = parts[row];
  return !mute && (solo || !parts.some(isSoloed));
}
