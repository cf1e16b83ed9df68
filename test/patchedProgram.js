import { createPattern } from '../src/model/pattern.js';
import { programFromTemplate } from '../src/model/program.js';

/** Init with `cables`, as [fromJack, toJack] pairs, and the controls in `set` in real units. */
export const patchedProgram = (cables = [], set = {}) =>
  programFromTemplate({ name: 'Patched', category: 'Lead', description: '', cables, set });

export const cablePairs = ({ cables }) => cables.map(({ fromJack, toJack }) => [fromJack, toJack]);

/** A first pattern whose second channel has that destination. */
export function patternSending(destination) {
  const pattern = createPattern({ id: 'pattern', index: 1 });
  pattern.channels[1].destination = destination;
  return pattern;
}
