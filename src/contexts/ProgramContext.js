import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useProvided } from './useProvided.js';

const ProgramContext = createContext(null);

const findNoPattern = () => null;

/**
 * Says which program the synth's panels show: the one that `findProgram` finds in an edit store's
 * value. `findPattern` finds, in the store's state, the pattern whose sequencer reaches that
 * program, if one does. Both must stay the same between renders.
 */
export function ProgramProvider({ store, findProgram, findPattern = findNoPattern, children }) {
  const source = useMemo(
    () => ({
      store,
      pick: (state, select) => select(findProgram(state.present), findPattern(state)),
      edit: (change, drag) => store.getState().edit((draft) => change(findProgram(draft)), drag),
    }),
    [store, findProgram, findPattern]
  );
  return <ProgramContext value={source}>{children}</ProgramContext>;
}

const useSource = () => useProvided(ProgramContext, 'ProgramProvider');

/** What `select(program, pattern)` gives. Only a change in it, one level deep, causes a render. */
export function useProgramValue(select) {
  const { store, pick } = useSource();
  return useStore(
    store,
    useShallow((state) => pick(state, select))
  );
}

/** `read((program, pattern) => …)`: the same for a handler, without a render. */
export function useProgramReader() {
  const { store, pick } = useSource();
  return (select) => pick(store.getState(), select);
}

/** `edit((program) => { … }, drag)`: changes the program as one undo step. */
export const useProgramEdit = () => useSource().edit;
