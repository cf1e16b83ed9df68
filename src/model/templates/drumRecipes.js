// A recipe, `{ program, note, gateSeconds }`, is the one note that a drum part samples.
import { DRUM_ROOT_NOTE } from '../../constants/studio.js';
import { SOUNDS_BY_CATEGORY, templateProgram } from './sounds.js';

const PLAIN_HIT = { note: DRUM_ROOT_NOTE, gateSeconds: 0.25 };

/** A fitting note and gate for any program. */
export function recipeFor(program) {
  const drum = SOUNDS_BY_CATEGORY.Drums.find(({ name }) => name === program.name);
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
