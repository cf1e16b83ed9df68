import { useStore } from 'zustand';
import { useProgramValue } from '../../contexts/ProgramContext.js';
import { useServices } from '../../contexts/ServicesContext.js';

/** `{ programs, unreadable, error }`: the user's programs on this device. */
export const useLibrary = () => useStore(useServices().programs.library);

/** The library entry that the loaded program came from. A template or a deleted one has none. */
export function useLoadedEntry() {
  const loadedId = useProgramValue(({ id }) => id);
  return useLibrary().programs.find(({ id }) => id === loadedId);
}
