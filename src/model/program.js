import mapValues from 'lodash/mapValues.js';
import { CONTROLS, SYNCED_LFO_RATE } from '../constants/controls.js';
import { plugCable } from './cables.js';
import { createBypassedSlot, createEffectSlot } from './effectSlot.js';

/** Turns tempo sync on, at the note value with a `label` such as '1/16'. */
export function syncLfo(program, label) {
  const { choices, toPosition } = SYNCED_LFO_RATE.range;
  program.tempoSync = true;
  program.params.lfoRate = toPosition(choices.find((noteValue) => noteValue.label === label));
}

/**
 * Builds a program from a template, which is written in real units and starts from Init:
 *   set      control values by id
 *   cables   [fromJack, toJack] pairs
 *   lfoSync  a note value such as '1/16', which turns tempo sync on
 *   effect   { type, ...knob values }
 */
export function programFromTemplate(template) {
  const { name, category, description, set = {}, cables = [], lfoSync, effect } = template;
  const program = {
    id: `template:${name}`,
    projectId: null,
    name,
    category,
    description,
    isTemplate: true,
    params: mapValues(CONTROLS, ({ range, init }, id) => range.toPosition(set[id] ?? init)),
    modKey: template.modKey ?? false,
    tempoSync: false,
    insertEffect: effect ? createEffectSlot(effect.type, effect) : createBypassedSlot('syncDelay'),
    cables: [],
  };
  if (lfoSync) syncLfo(program, lfoSync);
  for (const [fromJack, toJack] of cables) {
    plugCable(program, { id: `template:${toJack}`, fromJack, toJack });
  }
  return program;
}

export const INIT_PROGRAM = programFromTemplate({
  name: 'Init',
  category: 'Lead',
  description: 'One saw through open filters, with no cables: the place to start from.',
});

/** Copies a program in as the working sound. It keeps the id of the library entry it came from. */
export function loadProgram(project, program) {
  project.program = { ...program, projectId: project.id };
}
