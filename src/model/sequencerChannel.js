import { JACKS } from '../constants/jacks.js';
import { STEP_SWITCHES } from '../constants/studio.js';
import { C3, noteName } from '../utils/notes.js';
import { formatPan, formatShare, formatVolts } from '../utils/units.js';
import { parseDestination, STEP_RANGES } from './destinations.js';
import { editedPattern } from './pattern.js';
import { synthControl } from './synthControl.js';

const STEP_CONTROLS = {
  note: { name: 'Note', range: STEP_RANGES.note, format: noteName, init: C3 },
  volume: { name: 'Volume', range: STEP_RANGES.volume, format: formatShare, init: 1 },
  pan: { name: 'Pan', range: STEP_RANGES.pan, format: formatPan, init: 0 },
  cv: { range: STEP_RANGES.cv, format: formatVolts, init: 0 },
};

export const channelName = (row) => `Channel ${row + 1}`;

export const stepName = (row, step) => `${channelName(row)} step ${step + 1}`;

export const editedChannel = (project, row) => editedPattern(project).channels[row];

/** A name that no other destination has. */
export function destinationName(destination) {
  const { kind, target } = parseDestination(destination);
  if (kind === 'cv') return `CV to ${JACKS[target].name}`;
  return target === 'volume' ? 'Synth volume' : stepControl(destination).name;
}

/** The range, format and starting value of a channel's knobs. */
export function stepControl(destination, tempoSync = false) {
  const { kind, target } = parseDestination(destination);
  return kind === 'param' ? synthControl(target, tempoSync) : STEP_CONTROLS[kind];
}

/** Where a step's knob rests. For a synth control that is where the panel's own knob stands. */
export function restPosition(destination, program) {
  const { kind, target } = parseDestination(destination);
  if (kind === 'param') return program.params[target];
  const { range, init } = STEP_CONTROLS[kind];
  return range.toPosition(init);
}

/**
 * Sends a channel elsewhere, unless another channel is there. Knobs that make a shape keep it, as
 * on hardware. A flat row goes to rest, so that the choice alone does not make the sound jump.
 */
export function setDestination(project, row, destination) {
  const { channels } = editedPattern(project);
  if (channels.some((channel) => channel.destination === destination)) return;
  const { steps } = channels[row];
  const isFlat = steps.every((position) => position === steps[0]);
  if (isFlat) steps.fill(restPosition(destination, project.program));
  channels[row].destination = destination;
}

export const firesAt = ({ triggerSource, switches }, step) =>
  triggerSource === 'channel' || switches[step] !== 'off';

/** Off, on, tie, and off again. */
export function advanceSwitch({ switches }, step) {
  const next = STEP_SWITCHES.indexOf(switches[step]) + 1;
  switches[step] = STEP_SWITCHES[next % STEP_SWITCHES.length];
}
