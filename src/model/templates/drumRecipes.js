// A recipe, `{ program, note, gateSeconds }`, is the one note that a drum part samples.
import clamp from 'lodash/clamp.js';
import { CONTROLS } from '../../constants/controls.js';
import { CAPTURE_SECONDS, DRUM_ROOT_NOTE } from '../../constants/studio.js';
import { SOUNDS_BY_CATEGORY, templateProgram } from './sounds.js';

const SHORT_GATE_SECONDS = 0.25;

/** Held until the sound has risen, with time left over for its release. */
function plainHit({ params }) {
  const attackSeconds = CONTROLS.env2Attack.range.toValue(params.env2Attack);
  const gateSeconds = clamp(attackSeconds, SHORT_GATE_SECONDS, CAPTURE_SECONDS / 2);
  return { note: DRUM_ROOT_NOTE, gateSeconds };
}

/** A fitting note and gate for any program. */
export function recipeFor(program) {
  const drum = SOUNDS_BY_CATEGORY.Drums.find(({ name }) => name === program.name);
  return { program, ...(drum?.hit ?? plainHit(program)) };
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
