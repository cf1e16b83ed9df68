import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useHeldNote } from '../../useHeldNote.js';

/**
 * Lends the keyboard voice to the recipe in an edit store. Gives a function that plays its note
 * for its gate length, so that what is heard is what Capture will sample.
 */
export function useAudition(recipeStore) {
  const { sound } = useServices();
  const { hold, release } = useHeldNote('keyboard');
  const gateTimerRef = useRef(null);

  useEffect(() => {
    const lendVoice = ({ present }) => sound.setAudition(present.program);
    lendVoice(recipeStore.getState());
    const unsubscribe = recipeStore.subscribe(lendVoice);
    return () => {
      unsubscribe();
      clearTimeout(gateTimerRef.current);
      sound.setAudition(null);
    };
  }, [sound, recipeStore]);

  return useCallback(() => {
    const { note, gateSeconds } = recipeStore.getState().present;
    clearTimeout(gateTimerRef.current);
    release();
    hold(note);
    gateTimerRef.current = setTimeout(release, gateSeconds * 1000);
  }, [recipeStore, hold, release]);
}
