import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import { CABLE_COLOR_COUNT } from '../constants/studio.js';

/** The index of the least used cable colour. */
export function nextCableColor(cables) {
  const uses = (color) => cables.filter((cable) => cable.color === color).length;
  return minBy(range(CABLE_COLOR_COUNT), uses);
}

/** Plugs a cable in, in place of the input's old one. A cable with a known id is moved. */
export function plugCable(program, { id, fromJack, toJack }) {
  const moved = program.cables.find((cable) => cable.id === id);
  const color = moved?.color ?? nextCableColor(program.cables);
  const others = program.cables.filter((cable) => cable.id !== id && cable.toJack !== toJack);
  program.cables = [...others, { id, fromJack, toJack, color }];
}

export function removeCable(program, id) {
  program.cables = program.cables.filter((cable) => cable.id !== id);
}
