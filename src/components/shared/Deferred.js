import pull from 'lodash/pull.js';
import { createContext, startTransition, use, useEffect, useState } from 'react';
import { View } from 'react-native';

// React starts a transition over at each edit, so a moving finger could hold a part up for seconds.
const PATIENCE_MS = 400;

/** True around a screen that is mounted but not shown. Its unbuilt parts wait until it is. */
export const IsHiddenContext = createContext(false);

const waiting = [];
let deadline;

function buildFirst() {
  startTransition(waiting[0]);
  deadline = setTimeout(waiting[0], PATIENCE_MS);
}

/** Calls `build` once all that came earlier have left the queue. Gives the function that leaves. */
function joinQueue(build) {
  waiting.push(build);
  if (waiting.length === 1) buildFirst();
  return () => {
    const wasFirst = waiting[0] === build;
    pull(waiting, build);
    if (!wasFirst) return;
    clearTimeout(deadline);
    if (waiting.length > 0) buildFirst();
  };
}

/**
 * Builds a part of a large screen in short slices, after the tap that opened it has been answered.
 * React cannot slice the mounting of what it has built, so parts take turns. Until its turn, a
 * part's place is held by an empty view with `placeStyle`.
 */
export default function Deferred({ placeStyle, children }) {
  const [isBuilt, setIsBuilt] = useState(false);
  const isDue = !isBuilt && !use(IsHiddenContext);
  // The clean-up leaves the queue, whether the part has been built, been hidden or gone.
  useEffect(() => (isDue ? joinQueue(() => setIsBuilt(true)) : undefined), [isDue]);
  return isBuilt ? children : <View testID="being built" style={placeStyle} />;
}
