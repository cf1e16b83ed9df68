import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

function createNoteHolder(sound, player) {
  let heldNote = null;

  function release() {
    if (heldNote !== null) sound.noteOff(player, heldNote);
    heldNote = null;
  }

  function hold(note, velocity) {
    if (note === heldNote) return;
    release();
    sound.noteOn(player, note, velocity);
    heldNote = note;
  }

  return { hold, release };
}

/**
 * One note at a time on the 'keyboard' or 'pad' voice. `hold(note, velocity)` attacks each note
 * that differs from the last, where the keys would play legato. `release()` or unmounting ends it.
 */
export function useHeldNote(player) {
  const { sound } = useServices();
  const [holder] = useState(() => createNoteHolder(sound, player));
  useEffect(() => holder.release, [holder]);
  return holder;
}
