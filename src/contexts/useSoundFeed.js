import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './ServicesContext.js';

/**
 * Calls `listener` with each 'position', 'meter', 'lights' or 'scope' report from the engine, only
 * while this tab is shown. Pass a listener that stays the same between renders.
 */
export function useSoundFeed(feed, listener) {
  const { sound } = useServices();
  useFocusEffect(useCallback(() => sound.watch(feed, listener), [sound, feed, listener]));
}
