// A recipe, `{ program, note, gateSeconds }`, is the one note that a drum part samples.
import { DRUM_ROOT_NOTE } from '../../constants/studio.js';
import { templateProgram } from './sounds.js';
import { DRUMS } from './sounds/drums.js';

const PLAIN_HIT = { note: DRUM_ROOT_NOTE, gateSeconds: 0.25 };

/** A fitting note and gate for any program. */
export function recipeFor(program) {
  const drum = DRUMS.find(({ name }) => name === program.name);
  return { program, ...(drum?.hit ?? PLAIN_HIT) };
}

/** What the drum editor opens on for each empty part. */
export const STARTING_RECIPES = [
  'Punch kick',
  'Snare',
  'Clap',
  'Closed hat',
  'Open hat',
  'Low tom',
].map((name) => recipeFor(templateProgram(name)));
