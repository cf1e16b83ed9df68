import { useEffect, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { createFingerTracker } from './fingerTracker.js';

/**
 * A view that reports each finger on it, from landing to lifting, wherever the finger goes. All
 * dragging and playing goes through here, and its callbacks run on the JavaScript thread.
 * It takes a finger at once, so it does not belong inside a scroll view.
 */
export default function TouchArea({ onFingerDown, onFingerMove, onFingerUp, ...viewProps }) {
  const [tracker] = useState(createFingerTracker);
  const gesture = usePanGesture(tracker.gestureConfig);

  useLayoutEffect(() => tracker.reportTo({ onFingerDown, onFingerMove, onFingerUp }));
  useEffect(() => tracker.cancelAll, [tracker]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
