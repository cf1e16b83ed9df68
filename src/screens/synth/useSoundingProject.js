import { useCallback, useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { useProjectStore } from '../../contexts/OpenProjectContext.js';
import { useSoundFeed } from '../../contexts/useSoundFeed.js';
import { editedPattern } from '../../model/pattern.js';

/**
 * The project's edit store, with the transport's `isPlaying` and `patternIndex` added. A store, so
 * that a change of pattern renders only what its cables change.
 */
export function useSoundingProject() {
  const projectStore = useProjectStore();
  const [store] = useState(() =>
    createStore(() => ({ ...projectStore.getState(), isPlaying: false, patternIndex: null }))
  );

  useEffect(() => {
    // The tab is built in slices, so the project may have changed since the store was made.
    store.setState(projectStore.getState());
    return projectStore.subscribe((state) => store.setState(state));
  }, [projectStore, store]);

  const handlePosition = useCallback(
    ({ isPlaying, patternIndex }) => {
      const before = store.getState();
      const hasMoved = isPlaying !== before.isPlaying || patternIndex !== before.patternIndex;
      if (hasMoved) store.setState({ isPlaying, patternIndex });
    },
    [store]
  );
  useSoundFeed('position', handlePosition);

  return store;
}

/** The pattern that plays, which is none on an empty bar, or the edited one while stopped. */
export function soundingPattern({ present, isPlaying, patternIndex }) {
  if (!isPlaying) return editedPattern(present);
  return patternIndex === null ? null : present.patterns[patternIndex - 1];
}
