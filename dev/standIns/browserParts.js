import noop from 'lodash/noop.js';
import { createAudioFocus } from '../../src/services/sound/audioFocus.js';
import { createSoundService } from '../../src/services/sound/SoundService.js';
import AudioPageFrame from './AudioPageFrame.js';
import { browserFiles, browserHandover } from './browserFiles.js';

/** What a browser hands in where a device has `createDeviceParts`. */
export function createBrowserParts() {
  return {
    sound: createSoundService({
      PageView: AudioPageFrame,
      audioFocus: createAudioFocus({ files: browserFiles }),
    }),
    files: browserFiles,
    handover: browserHandover,
    secureStore: {
      getItemAsync: async (key) => localStorage.getItem(`secure:${key}`),
      setItemAsync: async (key, value) => localStorage.setItem(`secure:${key}`, value),
      deleteItemAsync: async (key) => localStorage.removeItem(`secure:${key}`),
    },
    backButton: { addEventListener: () => ({ remove: noop }) },
    lockLandscape: noop,
    platformUrl: process.env.EXPO_PUBLIC_PLATFORM_URL,
  };
}
