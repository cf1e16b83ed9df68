// A sound lists what differs from Init, in real units. Its controls are grouped as on the panel, so
// `lowpass: { cutoff: 300 }` sets `lowpassCutoff`. A drum's `hit` is the note and gate to sample it
// with. `programFromTemplate` describes the other fields.
import isPlainObject from 'lodash/isPlainObject.js';
import mapKeys from 'lodash/mapKeys.js';
import omit from 'lodash/omit.js';
import upperFirst from 'lodash/upperFirst.js';
import { INIT_PROGRAM, programFromTemplate } from '../program.js';
import { BASSES } from './sounds/bass.js';
import { DRONES } from './sounds/drone.js';
import { DRUMS } from './sounds/drums.js';
import { SOUND_EFFECTS } from './sounds/effects.js';
import { KEYS_AND_STRINGS } from './sounds/keys.js';
import { LEADS } from './sounds/lead.js';
import { PERCUSSION } from './sounds/percussion.js';
import { STABS } from './sounds/stabs.js';

const OTHER_FIELDS = ['name', 'description', 'cables', 'lfoSync', 'modKey', 'effect', 'hit'];

export const SOUNDS_BY_CATEGORY = {
  Bass: BASSES,
  Lead: LEADS,
  'Keys and strings': KEYS_AND_STRINGS,
  Drone: DRONES,
  Effects: SOUND_EFFECTS,
  Drums: [...DRUMS, ...PERCUSSION, ...STABS],
};

export const PROGRAM_CATEGORIES = Object.keys(SOUNDS_BY_CATEGORY);

/** The values that a sound sets, by control id. */
export function controlValuesOf(sound) {
  const groups = Object.entries(omit(sound, OTHER_FIELDS)).map(([key, value]) =>
    isPlainObject(value) ? mapKeys(value, (_, knob) => key + upperFirst(knob)) : { [key]: value }
  );
  return Object.assign({}, ...groups);
}

/** The read-only sounds of the program browser. */
export const TEMPLATE_PROGRAMS = [
  INIT_PROGRAM,
  ...Object.entries(SOUNDS_BY_CATEGORY).flatMap(([category, sounds]) =>
    sounds.map((sound) => programFromTemplate({ ...sound, category, set: controlValuesOf(sound) }))
  ),
];

export const templateProgram = (name) => TEMPLATE_PROGRAMS.find((program) => program.name === name);
