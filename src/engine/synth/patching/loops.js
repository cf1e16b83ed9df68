// Searches through a rack's wiring. They run on the audio thread when a pattern brings its own
// cables, so they mark the slots themselves and count their loops: a Set or an iterator allocates.

/** Whether a slot's output comes back to it by a way that has no delayed cable. */
export function feedsItself(slot) {
  clearVisits(slot.rack.slots);
  return hears(slot, slot);
}

/** Has the delayed jacks and all that they feed render in slices, and the rest in whole blocks. */
export function sliceLoops({ slots }) {
  clearVisits(slots);
  for (let at = 0; at < slots.length; at++) chooseSpan(slots[at]);
}

function clearVisits(slots) {
  for (let at = 0; at < slots.length; at++) slots[at].isVisited = false;
}

function hears(listener, source) {
  for (let at = 0; at < listener.inputs.length; at++) {
    const feeder = listener.inputs[at].slot;
    if (feeder === source) return true;
    if (feeder === null || feeder.isVisited || feeder.isDelayed) continue;
    feeder.isVisited = true;
    if (hears(feeder, source)) return true;
  }
  return false;
}

function chooseSpan(slot) {
  if (slot.isVisited) return slot.span;
  const { block, slice } = slot.rack;
  let isSliced = slot.isDelayed;
  for (let at = 0; at < slot.inputs.length && !isSliced; at++) {
    const feeder = slot.inputs[at].slot;
    isSliced = feeder !== null && chooseSpan(feeder) === slice;
  }
  slot.isVisited = true;
  slot.follow(isSliced ? slice : block);
  return slot.span;
}
