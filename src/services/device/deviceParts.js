import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import * as secureStore from 'expo-secure-store';
import { BackHandler } from 'react-native';
import { createAudioFocus } from '../sound/audioFocus.js';
import AudioPageView from '../sound/AudioPageView.js';
import { createSoundService } from '../sound/SoundService.js';
import { documentFiles } from './documentFiles.js';
import { fileHandover } from './fileHandover.js';
import { stayAwakeWhilePlaying } from './stayAwakeWhilePlaying.js';

/** What only a phone or tablet has. `createServices` builds the rest on top of it. */
export function createDeviceParts() {
  const sound = createSoundService({
    PageView: AudioPageView,
    audioFocus: createAudioFocus({ files: documentFiles }),
  });
  stayAwakeWhilePlaying(sound);
  return {
    sound,
    files: documentFiles,
    handover: fileHandover,
    secureStore,
    backButton: BackHandler,
    lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
    platformUrl: process.env.EXPO_PUBLIC_PLATFORM_URL,
  };
}
