import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import { EFFECTS } from '../constants/effects.js';
import { formatCount } from '../utils/units.js';
import { unusedName } from './names.js';
import { TEMPLATE_PROGRAMS } from './templates/sounds.js';

const SOUND_FIELDS = ['params', 'modKey', 'tempoSync', 'insertEffect', 'cables'];

/** A new library entry with the sound of `program`, under a name that no other program has. */
export function userCopyOf(program, { id, name, category }, userPrograms) {
  const takenNames = [...TEMPLATE_PROGRAMS, ...userPrograms].map((other) => other.name);
  // A template's line says how it works, which an edit may have made untrue.
  const description = program.isTemplate ? `Based on ${program.name}.` : program.description;
  return {
    ...program,
    id,
    projectId: null,
    name: unusedName(name, takenNames),
    category,
    description,
    isTemplate: false,
  };
}

/** Makes a loaded program count as the entry that it was saved to. Its sound stays as it is. */
export function adoptEntry(program, { id, name, category, description, isTemplate }) {
  Object.assign(program, { id, name, category, description, isTemplate });
}

/** Whether a loaded program differs from the template or entry that it came from, or that is gone. */
export function hasUnsavedChanges(program, userPrograms) {
  const entries = program.isTemplate ? TEMPLATE_PROGRAMS : userPrograms;
  const source = entries.find(({ id }) => id === program.id);
  return SOUND_FIELDS.some((field) => !isEqual(program[field], source?.[field]));
}

/** A program at a glance, such as "Bass · 2 cables · Reverb 1". A template's shelf is its category. */
export function factsOf({ isTemplate, category, cables, insertEffect }) {
  const cableCount = cables.length === 0 ? 'No cables' : formatCount(cables.length, 'cable');
  const effectName = !insertEffect.bypass && EFFECTS[insertEffect.type].name;
  return compact([!isTemplate && category, cableCount, effectName]).join(' · ');
}
