import { produce } from 'immer';
import { createStore } from 'zustand/vanilla';

const UNDO_STEPS = 100;

/** A store whose `present` value is changed through `edit`, with undo and redo. */
export function createEditStore(initial) {
  let dragsWithAStep = new WeakSet();

  return createStore((set, get) => ({
    present: initial,
    past: [],
    future: [],

    /** `change` mutates a draft. Edits that pass the same `drag` object share one undo step. */
    edit(change, drag = {}) {
      const { present, past } = get();
      const edited = produce(present, (draft) => {
        change(draft);
      });
      if (edited === present) return;

      const opensStep = !dragsWithAStep.has(drag);
      dragsWithAStep.add(drag);
      set({
        present: edited,
        past: opensStep ? [...past, present].slice(-UNDO_STEPS) : past,
        future: [],
      });
    },

    undo() {
      const { present, past, future } = get();
      if (past.length === 0) return;
      dragsWithAStep = new WeakSet();
      set({ present: past.at(-1), past: past.slice(0, -1), future: [present, ...future] });
    },

    redo() {
      const { present, past, future } = get();
      if (future.length === 0) return;
      set({ present: future[0], past: [...past, present], future: future.slice(1) });
    },
  }));
}
