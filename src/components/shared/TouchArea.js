import { useEffect, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { createFingerTracker } from './fingerTracker.js';

const AT_ONCE = { minDistance: 0 };
const ONCE_SIDEWAYS = { activeOffsetX: [-8, 8], failOffsetY: [-8, 8], touchAction: 'pan-y' };

/**
 * A view that reports each finger on it, from landing to lifting, wherever the finger goes. All
 * dragging and playing goes through here, and its callbacks run on the JavaScript thread.
 * It takes a finger at once, unless it `isInList`: then a finger that sets off up or down is
 * cancelled, and scrolls the list.
 */
export default function TouchArea({
  isInList = false,
  onFingerDown,
  onFingerMove,
  onFingerUp,
  ...viewProps
}) {
  const [tracker] = useState(() => createFingerTracker(isInList ? ONCE_SIDEWAYS : AT_ONCE));
  const gesture = usePanGesture(tracker.gestureConfig);

  useLayoutEffect(() => tracker.reportTo({ onFingerDown, onFingerMove, onFingerUp }));
  useEffect(() => tracker.cancelAll, [tracker]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
