import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { editedPart } from '../../model/drumParts.js';

/** What `select(part)` gives. Only a change in it, one level deep, causes a render. */
export const usePartValue = (row, select) =>
  useProjectValue(useShallow((project) => select(editedPart(project, row))));

/** `change({ … }, drag)`: sets fields of the part as one undo step. */
export function usePartChange(row) {
  const edit = useProjectEdit();
  return (fields, drag) => edit((project) => Object.assign(editedPart(project, row), fields), drag);
}

/** Whether the part's sample is 'ready' or 'missing', or the part is 'empty'. */
export function useSampleState(row) {
  const { kit } = useServices();
  const sampleUri = usePartValue(row, (part) => part.sampleUri);
  const isMissing = useStore(kit.status, ({ missingUris }) => missingUris.includes(sampleUri));
  if (sampleUri === null) return 'empty';
  return isMissing ? 'missing' : 'ready';
}

/** Gives a function that plays the part once, unless that would land in the middle of a beat. */
export function useHitWhileStopped(row) {
  const { sound } = useServices();
  return () => {
    if (!sound.status.getState().isPlaying) sound.hitDrum(row);
  };
}
