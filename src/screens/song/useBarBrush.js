import { useMemo } from 'react';
import { toast } from 'sonner-native';
import { SONG_BARS } from '../../constants/studio.js';
import { useProjectStore } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { SONG_LIMIT_MESSAGE, withBarsSet } from '../../model/arrangement.js';

function createBarBrush(store, haptics, isErasing) {
  // A stroke works from the song as it found it, so drawing back gives the bars back.
  const foundBy = new WeakMap();
  const project = () => store.getState().present;
  const setArrangement = (arrangement, finger) =>
    store.getState().edit((draft) => (draft.arrangement = arrangement), finger);

  function paint(fromBar, toBar, patternIndex, finger) {
    if (!foundBy.has(finger)) foundBy.set(finger, project().arrangement);
    setArrangement(withBarsSet(foundBy.get(finger), fromBar, toBar, patternIndex), finger);
    const isPastLimit = Math.max(fromBar, toBar) > SONG_BARS;
    if (isPastLimit) toast(SONG_LIMIT_MESSAGE, { id: SONG_LIMIT_MESSAGE });
    else haptics.tap();
  }

  return {
    onTap(bar) {
      const { arrangement, currentPattern } = project();
      const isThereAlready = arrangement[bar - 1]?.patternIndex === currentPattern;
      paint(bar, bar, isErasing || isThereAlready ? null : currentPattern, {});
    },
    onStroke(fromBar, toBar, finger) {
      paint(fromBar, toBar, isErasing ? null : project().currentPattern, finger);
    },
    onStrokeCancelled: (finger) => setArrangement(foundBy.get(finger), finger),
  };
}

/** What fingers do on the timeline: place the edited pattern, or erase. A second tap erases too. */
export function useBarBrush(isErasing) {
  const store = useProjectStore();
  const { haptics } = useServices();
  return useMemo(() => createBarBrush(store, haptics, isErasing), [store, haptics, isErasing]);
}
