import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import { INPUT_JACK_IDS, JACKS, OUTPUT_JACK_IDS } from '../constants/jacks.js';
import { PALETTE, PART_COLORS } from '../constants/palette.js';
import { CABLE_COLOR_COUNT } from '../constants/studio.js';

export const isInput = (jackId) => JACKS[jackId].direction === 'input';

/** The jacks that a cable from this one can go to. */
export const matesOf = (jackId) => (isInput(jackId) ? OUTPUT_JACK_IDS : INPUT_JACK_IDS);

/** The ends of a cable between an input and an output, given in either order. */
export const endsOf = (one, other) =>
  isInput(one) ? { fromJack: other, toJack: one } : { fromJack: one, toJack: other };

/** The sequencer's cables follow from its destinations, so they have no id or colour. */
export const isSequencerCable = (cable) => cable.id === undefined;

export const colorOf = (cable) =>
  isSequencerCable(cable) ? PALETTE.text : PART_COLORS[cable.color];

/** The index of the least used cable colour. */
export function nextCableColor(cables) {
  const uses = (color) => cables.filter((cable) => cable.color === color).length;
  return minBy(range(CABLE_COLOR_COUNT), uses);
}

/** Plugs a cable in, in place of the input's old one. A cable with a known id is moved. */
export function plugCable(program, { id, fromJack, toJack }) {
  const moved = program.cables.find((cable) => cable.id === id);
  const replaced = program.cables.find((cable) => cable.toJack === toJack);
  const changesNothing = replaced?.fromJack === fromJack && (!moved || moved === replaced);
  if (changesNothing) return;

  const color = moved?.color ?? nextCableColor(program.cables);
  const others = program.cables.filter((cable) => cable !== moved && cable !== replaced);
  program.cables = [...others, { id, fromJack, toJack, color }];
}

export function removeCable(program, id) {
  program.cables = program.cables.filter((cable) => cable.id !== id);
}
