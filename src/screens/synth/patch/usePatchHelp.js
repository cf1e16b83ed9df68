import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { explainTouch } from '../../../model/panel/patchHelp.js';
import { useWiring } from './useWiring.js';

/** What the help line has to say, or null if it has nothing. */
export function usePatchHelp(patcher) {
  const wiring = useWiring();
  return useStore(
    patcher.store,
    useShallow((touch) => explainTouch(wiring, touch))
  );
}
