// What a finger means on the patch panel.
//   held  what it landed on: { jackId } or { cable }
//   lead  the cable that it drags: { fixedJack, color }, and the `id` of one that it pulled out
import minBy from 'lodash/minBy.js';
import {
  endsOf,
  isSequencerCable,
  matesOf,
  nextCableColor,
  plugCable,
  removeCable,
} from '../cables.js';
import { curveOf, distanceToCurve } from './cableCurve.js';
import { nearestJack, socketAt } from './jackLayout.js';

const CABLE_REACH = 14;
const JACK_REACH = 34;

function nearestCable(layout, cables, point) {
  const distanceTo = (cable) => distanceToCurve(curveOf(layout, cable), point);
  const nearest = minBy(cables, distanceTo);
  return nearest && distanceTo(nearest) <= CABLE_REACH ? nearest : null;
}

/** A socket comes first, even under a cable; then a cable; then a jack that was nearly hit. */
export function heldAt(layout, cables, point) {
  const cable = socketAt(layout, point) ? null : nearestCable(layout, cables, point);
  if (cable) return { cable };
  const jackId = nearestJack(layout, Object.keys(layout.jacks), point, JACK_REACH);
  return jackId && { jackId };
}

const pullOut = ({ id, color, fromJack, toJack }, jackId) => ({
  id,
  color,
  fixedJack: jackId === toJack ? fromJack : toJack,
});

/**
 * The lead that a drag from `point` takes. An input gives up its plug, and a cable its nearer one.
 * An output always gives a new cable, since it can feed many. The sequencer's cables stay put.
 */
export function takeLead(layout, program, { jackId, cable }, point) {
  if (cable) {
    if (isSequencerCable(cable)) return null;
    return pullOut(cable, nearestJack(layout, [cable.toJack, cable.fromJack], point, Infinity));
  }
  const plugged = program.cables.find(({ toJack }) => toJack === jackId);
  if (plugged) return pullOut(plugged, jackId);
  return { fixedJack: jackId, color: nextCableColor(program.cables) };
}

/** The jack that the lead's loose plug snaps to at `point`, or null. */
export const targetAt = (layout, lead, point) =>
  nearestJack(layout, matesOf(lead.fixedJack), point, JACK_REACH);

/** Plugs the lead into its target. A cable that was pulled out and has no target is removed. */
export function dropLead(program, lead, targetJack, newId) {
  if (targetJack) {
    plugCable(program, { id: lead.id ?? newId, ...endsOf(lead.fixedJack, targetJack) });
  } else if (lead.id) {
    removeCable(program, lead.id);
  }
}
