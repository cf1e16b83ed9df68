import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

// The mode is the whole app's. Android's audio focus relies on doNotMix, while on iOS that could
// interrupt the audio session of the web view that holds the synth.
const AUDIO_MODE = {
  playsInSilentMode: true,
  interruptionMode: Platform.OS === 'android' ? 'doNotMix' : 'mixWithOthers',
};

/** Plays until the file ends, the system pauses it for a call or the background, or `signal` aborts. */
async function playToEnd(uri, signal) {
  const player = createAudioPlayer({ uri });
  let subscription;
  try {
    await new Promise((resolve, reject) => {
      let hasStarted = false;
      subscription = player.addListener('playbackStatusUpdate', (update) => {
        const wasPaused = hasStarted && !update.playing && !update.isBuffering;
        hasStarted ||= update.playing;
        if (update.error) reject(new Error(update.error));
        else if (update.didJustFinish || wasPaused) resolve();
      });
      signal.addEventListener('abort', resolve);
      player.play();
    });
  } finally {
    subscription.remove();
    player.pause();
    player.release();
  }
}

/** Plays one finished export at a time. */
export function createExportPlayer({ files, sound }) {
  const status = createStore(() => ({ playingId: null }));
  let current = null;

  function stop() {
    current?.abort();
    status.setState({ playingId: null });
  }

  return {
    status,
    stop,

    /** Resolves when the export has stopped playing. */
    async play({ id, fileUri }) {
      stop();
      current = new AbortController();
      const { signal } = current;
      status.setState({ playingId: id });
      sound.stop();
      try {
        await setAudioModeAsync(AUDIO_MODE);
        const uri = await files.uriOf(fileUri);
        if (!signal.aborted) await playToEnd(uri, signal);
      } finally {
        if (!signal.aborted) stop();
      }
    },
  };
}
