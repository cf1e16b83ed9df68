import pull from 'lodash/pull.js';
import { startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';

const waiting = [];

/** Calls `build` once all that came earlier have left the queue. Gives the function that leaves. */
function joinQueue(build) {
  waiting.push(build);
  if (waiting.length === 1) startTransition(build);
  return () => {
    const wasFirst = waiting[0] === build;
    pull(waiting, build);
    if (wasFirst && waiting.length > 0) startTransition(waiting[0]);
  };
}

/**
 * Builds a part of a large screen in short slices, after the tap that opened it has been answered.
 * React cannot slice the mounting of what it has built, so parts take turns. Until its turn, a
 * part's place is held by an empty view with `placeStyle`.
 */
export default function Deferred({ placeStyle, children }) {
  const [isBuilt, setIsBuilt] = useState(false);
  useEffect(() => (isBuilt ? undefined : joinQueue(() => setIsBuilt(true))), [isBuilt]);
  return isBuilt ? children : <View testID="being built" style={placeStyle} />;
}
