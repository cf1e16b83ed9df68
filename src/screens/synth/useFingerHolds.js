import { useState } from 'react';
import { useLetGo } from '../../contexts/useLetGo.js';

const STRIKE_MS = 400;

function createHolds({ onStart, onEnd }, onChange) {
  const heldByFinger = new Map();
  const allHeld = () => [...heldByFinger.values()];

  function settle(previous) {
    if (previous !== undefined && !allHeld().includes(previous)) onEnd(previous);
    onChange(allHeld());
  }

  // The new hold starts before the old one ends, which makes a slide legato.
  function press(finger, what) {
    const previous = heldByFinger.get(finger);
    heldByFinger.set(finger, what);
    onStart(what);
    settle(previous);
  }

  function release(finger) {
    const previous = heldByFinger.get(finger);
    if (heldByFinger.delete(finger)) settle(previous);
  }

  return {
    press,
    release,
    releaseAll: () => [...heldByFinger.keys()].forEach(release),

    /** A short press, for a screen reader, which has no finger to lift. */
    strike(what) {
      const finger = {};
      press(finger, what);
      setTimeout(() => release(finger), STRIKE_MS);
    },
  };
}

/**
 * Keeps what each finger holds, such as a note, so that `onEnd` gets just what `onStart` got, once
 * the last finger has left it. They are called before React renders, and only the first
 * render's pair is used.
 */
export function useFingerHolds(listeners) {
  const [held, setHeld] = useState([]);
  const [holds] = useState(() => createHolds(listeners, setHeld));
  useLetGo(holds.releaseAll);
  return { held, ...holds };
}
