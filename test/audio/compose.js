// Short ways to write music into a project draft (see `blankProject`), and samples for its drums.
import { STEP_RANGES } from '../../src/model/destinations.js';
import { createPattern } from '../../src/model/pattern.js';
import { loadProgram, programFromTemplate } from '../../src/model/program.js';
import { sine } from './measure.js';
import { toPcm } from './rig.js';

const SWITCHES = { '.': 'off', x: 'on', '-': 'tie' };

export const TONE_HZ = 1000;

/** `tick` is one frame long, and `tone` is a second of sine. Both peak at 0.5. */
export const SAMPLES = {
  tick: toPcm({ left: [0.5] }),
  tone: toPcm({ left: sine(TONE_HZ, 1, 0.5) }),
};

/** Sounds with no key down. */
export const DRONE = { set: { wheel: 5 }, cables: [['wheelOut', 'gainIn']] };

/** `template` is in real units, as `programFromTemplate` takes it. */
export const setSound = (project, template) => loadProgram(project, programFromTemplate(template));

/** The pattern in a slot from 1 to 16, made if the slot is empty. */
export function patternOf(project, index = 1) {
  project.patterns[index - 1] ??= createPattern({ id: `pattern ${index}`, index });
  return project.patterns[index - 1];
}

/** `rhythm` has a character for each step: x is on, - is a tie and . is off. */
export function writeNotes(pattern, rhythm, notes = []) {
  const [channel] = pattern.channels;
  [...rhythm].forEach((mark, step) => (channel.switches[step] = SWITCHES[mark]));
  notes.forEach((note, step) => (channel.steps[step] = STEP_RANGES.note.toPosition(note)));
}

/** Sends channel 2 to `destination`, cycling through knob `positions`. */
export function writeKnobs(pattern, destination, positions) {
  const channel = pattern.channels[1];
  channel.destination = destination;
  channel.stepCount = positions.length;
  positions.forEach((position, step) => (channel.steps[step] = position));
}

/** A part that ticks at full volume on each x of `rhythm`, unless `settings` say otherwise. */
export function writeDrum(pattern, partIndex, rhythm, settings = {}) {
  const part = pattern.parts[partIndex];
  Object.assign(part, { sampleUri: 'tick', volume: 1, ...settings });
  [...rhythm].forEach((mark, step) => (part.steps[step] = mark === 'x'));
}

/** Turns song mode on, with these patterns from bar 1. Null leaves a bar empty. */
export function arrange(project, patternIndexes) {
  project.mode = 'song';
  patternIndexes.forEach((index, bar) => (project.arrangement[bar].patternIndex = index));
}
