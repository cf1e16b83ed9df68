import isEqual from 'lodash/isEqual.js';
import times from 'lodash/times.js';
import { createPattern, editedPattern } from './pattern.js';
import { dropUnusedRecipes } from './samples.js';
import { firesAt } from './sequencerChannel.js';

const BLANK_CHANNELS = createPattern({}).channels;

/** Whether anything was written in a slot. A drum kit with no steps on does not count. */
export function holdsSomething(pattern) {
  if (pattern === null) return false;
  const hasDrumSteps = pattern.parts.some(({ steps }) => steps.includes(true));
  return hasDrumSteps || !isEqual(pattern.channels, BLANK_CHANNELS);
}

/** Which steps sound: a row for the notes, then one for each drum part. */
export function soundingSteps({ channels, parts }) {
  const notes = channels.find(({ destination }) => destination === 'note');
  return [
    notes ? times(notes.stepCount, (step) => firesAt(notes, step)) : [],
    ...parts.map(({ steps, stepCount }) => steps.slice(0, stepCount)),
  ];
}

/** The recipes go along, because a capture may drop them from the project before the paste. */
export const copyPattern = (project) => ({
  pattern: editedPattern(project),
  recipes: project.recipes,
});

export function pastePattern(project, { pattern: { channels, parts }, recipes }) {
  clearPattern(project);
  Object.assign(editedPattern(project), { channels, parts });
  Object.assign(project.recipes, recipes);
  dropUnusedRecipes(project);
}

/** Makes the edited pattern blank, and keeps its drum kit. */
export function clearPattern(project) {
  const pattern = editedPattern(project);
  const { id, index } = pattern;
  project.patterns[index - 1] = createPattern({ id, index, kitPattern: pattern });
}
