import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { usedSampleUris } from '../model/samples.js';
import { createEditStore } from './editStore.js';
import { useServices } from './ServicesContext.js';
import { useProvided } from './useProvided.js';

const OpenProjectContext = createContext(null);

/** Holds the open project, and passes each edit on to the sound and to autosave. */
export function OpenProjectProvider({ project, children }) {
  const { sound, kit, projects } = useServices();
  const [store] = useState(() => createEditStore(project));

  useEffect(() => {
    const opened = store.getState().present;
    sound.setProject(opened);
    kit.setSamples(usedSampleUris(opened));

    const unsubscribe = store.subscribe(({ present }, before) => {
      sound.setProject(present);
      if (present.patterns !== before.present.patterns) kit.setSamples(usedSampleUris(present));
      projects.saveSoon(present);
    });

    return () => {
      unsubscribe();
      sound.setProject(null);
      kit.setSamples(new Set());
      projects.close(opened.id);
    };
  }, [store, sound, kit, projects]);

  return <OpenProjectContext value={store}>{children}</OpenProjectContext>;
}

/** Gives a tab a view of the project that stands still while the tab is hidden. */
export function ProjectWhileShown({ children }) {
  const store = useProjectStore();
  const [view] = useState(() => createStore(() => store.getState()));

  useFocusEffect(
    useCallback(() => {
      view.setState(store.getState());
      return store.subscribe((state) => view.setState(state));
    }, [store, view])
  );

  return <OpenProjectContext value={view}>{children}</OpenProjectContext>;
}

/** The edit store itself, for undo and for reading the project inside a handler. */
export const useProjectStore = () => useProvided(OpenProjectContext, 'OpenProjectProvider');

/** A part of the open project. The component renders again only when that part changes. */
export const useProjectValue = (select) =>
  useStore(useProjectStore(), ({ present }) => select(present));

/** `edit((project) => { … }, drag)`: changes the open project as one undo step. */
export const useProjectEdit = () => useProjectStore().getState().edit;
