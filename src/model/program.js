import mapValues from 'lodash/mapValues.js';
import { CONTROLS, SYNCED_LFO_RATE } from '../constants/controls.js';
import { plugCable } from './cables.js';
import { createBypassedSlot, createEffectSlot } from './effectSlot.js';

function syncedRatePosition(label) {
  const { range } = SYNCED_LFO_RATE;
  return range.toPosition(range.choices.find((noteValue) => noteValue.label === label));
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
    tempoSync: lfoSync !== undefined,
    insertEffect: effect ? createEffectSlot(effect.type, effect) : createBypassedSlot('syncDelay'),
    cables: [],
  };
  if (lfoSync) program.params.lfoRate = syncedRatePosition(lfoSync);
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
