import debounce from 'lodash/debounce.js';
import { createStore } from 'zustand/vanilla';

export const AUTOSAVE_DELAY_MS = 2000;

// A performance can go minutes without a two-second pause.
const LONGEST_UNSAVED_MS = 30000;

/**
 * Holds each project's latest edit until `write` has stored it. It outlives the open project, so
 * that leaving one loses nothing, even while storage refuses writes.
 */
export function createAutosave(write) {
  const unsaved = new Map();
  const status = createStore(() => ({ error: null }));
  const saveAfterDelay = debounce(saveNow, AUTOSAVE_DELAY_MS, { maxWait: LONGEST_UNSAVED_MS });
  let lastSave = Promise.resolve();

  async function saveOne(project) {
    await write(project);
    if (unsaved.get(project.id) === project) unsaved.delete(project.id);
  }

  async function saveAll() {
    const results = await Promise.allSettled([...unsaved.values()].map(saveOne));
    const failure = results.find((result) => result.status === 'rejected');
    status.setState({ error: failure?.reason ?? null });
    if (failure) saveAfterDelay();
  }

  /** Never rejects: a failure shows in `status` and is tried again. */
  function saveNow() {
    saveAfterDelay.cancel();
    lastSave = lastSave.then(saveAll);
    return lastSave;
  }

  return {
    status,
    saveNow,
    unsavedCopy: (id) => unsaved.get(id),

    saveSoon(project) {
      unsaved.set(project.id, project);
      saveAfterDelay();
    },

    /** Resolves once no write of this project is under way. */
    discard(id) {
      unsaved.delete(id);
      return lastSave;
    },
  };
}
