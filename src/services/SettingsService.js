import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const settings = (set) => ({
  largeBuffer: false,
  dismissedHints: [],
  dismissHint: (id) => set(({ dismissedHints }) => ({ dismissedHints: [...dismissedHints, id] })),
});

/** A store of what belongs to the device and not to a project. `setState` also saves. */
export function createSettingsService() {
  const storage = createJSONStorage(() => AsyncStorage);
  return createStore(persist(settings, { name: 'settings', version: 1, storage }));
}
