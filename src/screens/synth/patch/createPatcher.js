import { toast } from 'sonner-native';
import { createStore } from 'zustand/vanilla';
import { isSequencerCable, removeCable } from '../../../model/cables.js';
import { distanceBetween } from '../../../model/panel/jackLayout.js';
import { dropLead, heldAt, takeLead, targetAt } from '../../../model/panel/patchGestures.js';
import { cableName } from '../../../model/panel/patchHelp.js';
import { allCables } from '../../../model/panel/wiring.js';

const LONG_PRESS_MS = 500;
const READING_MS = 3000;
const DRAG_SLOP_POINTS = 10;

const UNTOUCHED = { held: null, lead: null, point: null, targetJack: null, isBeingRead: false };

/**
 * Follows one finger over the patch panel, and edits the program's cables as it asks. The store has
 * the finger's `held` and `lead` (see patchGestures.js), the lead's `point` and `targetJack`, and
 * `probedJack`, the last jack touched. A jack `isBeingRead` for a moment after a tap on it.
 */
export function createPatcher({ read, edit, haptics, createId, onPlugged }) {
  const store = createStore(() => ({ ...UNTOUCHED, probedJack: null }));
  let patchingFinger = null;
  let longPressTimer = null;
  let readingTimer = null;

  function letGo() {
    clearTimeout(longPressTimer);
    clearTimeout(readingTimer);
    patchingFinger = null;
    store.setState(UNTOUCHED);
  }

  function remove(cable) {
    edit((program) => removeCable(program, cable.id));
    haptics.tap();
    toast(`Cable removed: ${cableName(cable)}`);
    letGo();
  }

  function land(layout, finger) {
    if (patchingFinger) return;
    letGo();
    const held = heldAt(layout, read(allCables), finger);
    if (!held) return;
    patchingFinger = finger;
    store.setState(({ probedJack }) => ({ held, probedJack: held.jackId ?? probedJack }));
    if (held.cable && !isSequencerCable(held.cable)) {
      longPressTimer = setTimeout(() => remove(held.cable), LONG_PRESS_MS);
    }
  }

  function startDrag(layout, finger) {
    const start = { x: finger.startX, y: finger.startY };
    if (distanceBetween(start, finger) < DRAG_SLOP_POINTS) return null;
    clearTimeout(longPressTimer);
    return read((program) => takeLead(layout, program, store.getState().held, start));
  }

  function move(layout, finger) {
    if (finger !== patchingFinger) return;
    const before = store.getState();
    const lead = before.lead ?? startDrag(layout, finger);
    if (!lead) return;
    const targetJack = targetAt(layout, lead, finger);
    // A plug that has snapped into a jack stands still, wherever the finger is.
    if (targetJack && targetJack === before.targetJack) return;
    if (targetJack) haptics.tap();
    store.setState({ lead, targetJack, point: { x: finger.x, y: finger.y } });
  }

  function drop(lead, targetJack) {
    edit((program) => dropLead(program, lead, targetJack, createId()));
    if (!targetJack) return;
    store.setState({ probedJack: targetJack });
    onPlugged();
  }

  function allowReading() {
    store.setState({ isBeingRead: true });
    readingTimer = setTimeout(letGo, READING_MS);
  }

  function lift(finger) {
    if (finger !== patchingFinger) return;
    const { held, lead, targetJack } = store.getState();
    letGo();
    if (finger.wasCancelled) return;
    if (lead) drop(lead, targetJack);
    else if (held.jackId) allowReading();
  }

  return { store, land, move, lift, letGo, unprobe: () => store.setState({ probedJack: null }) };
}
