import mapValues from 'lodash/mapValues.js';
import { EFFECTS } from '../constants/effects.js';

/** A slot with the effect switched on. `values` are in real units, by knob id. */
export function createEffectSlot(type, values = {}) {
  const params = mapValues(EFFECTS[type].knobs, ({ range, init }, id) =>
    range.toPosition(values[id] ?? init)
  );
  return { type, params, bypass: false };
}

export function createBypassedSlot(type) {
  return { ...createEffectSlot(type), bypass: true };
}

/** Choosing a type turns the effect on. Choosing the same one again keeps its knobs. */
export function chooseEffect(slot, type) {
  if (slot.type !== type) Object.assign(slot, createEffectSlot(type));
  slot.bypass = false;
}
