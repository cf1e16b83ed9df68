import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './ServicesContext.js';

/**
 * Calls `letGo` when fingers may never report that they lifted: when the tab is hidden, the
 * component goes, or the sound is interrupted. It must stay the same between renders.
 */
export function useLetGo(letGo) {
  const { sound } = useServices();
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = sound.onInterrupted(letGo);
      return () => {
        unsubscribe();
        letGo();
      };
    }, [sound, letGo])
  );
}
