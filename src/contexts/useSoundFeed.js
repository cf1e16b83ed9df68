import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from './ServicesContext.js';

/**
 * Calls `listener` with each 'position', 'meter', 'lights' or 'scope' report from the engine, only
 * while this tab is shown. Pass a listener that stays the same between renders.
 */
export function useSoundFeed(feed, listener) {
  const { sound } = useServices();
  useFocusEffect(useCallback(() => sound.watch(feed, listener), [sound, feed, listener]));
}

/** A shared value that follows `select(report)` with no render. `select` must stay the same too. */
export function useFeedValue(feed, select, initial = null) {
  const value = useSharedValue(initial);
  // On a device each `set` is a job for the UI thread, and each `get` may wait for that thread.
  const latestRef = useRef(initial);
  const handleReport = useCallback(
    (report) => {
      const selected = select(report);
      if (selected !== latestRef.current) value.set(selected);
      latestRef.current = selected;
    },
    [value, select]
  );
  useSoundFeed(feed, handleReport);
  return value;
}
