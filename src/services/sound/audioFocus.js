import { encode } from 'base64-arraybuffer';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import noop from 'lodash/noop.js';
import { Platform } from 'react-native';
import { FILE_SAMPLE_RATE } from '../../constants/studio.js';
import { encodeWav } from '../../utils/wav.js';

const SILENCE_PATH = 'silence.wav';
const HALF_SECOND_OF_STEREO = FILE_SAMPLE_RATE;

/**
 * On Android, Web Audio takes no audio focus, so it would play on through a call. A silent looping
 * player does take it, and is paused when it is lost. On iOS the web view's audio session does this.
 */
export function createAudioFocus({ files }) {
  if (Platform.OS !== 'android') return { take: noop, release: noop, onLost: noop };

  let player = null;
  let isWanted = false;
  let isHeld = false;
  let handleLoss = noop;
  let preparation = null;

  function handleStatus({ playing }) {
    const isLost = isWanted && isHeld && !playing;
    isHeld = playing;
    if (isLost) handleLoss();
  }

  async function prepare() {
    const silence = encodeWav(new Int16Array(HALF_SECOND_OF_STEREO));
    await files.writeBase64(SILENCE_PATH, encode(silence));
    await setAudioModeAsync({ interruptionMode: 'doNotMix', playsInSilentMode: true });
    player = createAudioPlayer({ uri: await files.uriOf(SILENCE_PATH) });
    player.loop = true;
    player.addListener('playbackStatusUpdate', handleStatus);
  }

  return {
    async take() {
      isWanted = true;
      if (isHeld) return;
      try {
        await (preparation ??= prepare());
        if (isWanted) player.play();
      } catch (error) {
        // The synth still sounds, so this is no reason to stop the musician. The next note tries again.
        preparation = null;
        console.warn('Could not take audio focus', error);
      }
    },
    release() {
      isWanted = false;
      isHeld = false;
      player?.pause();
    },
    onLost(listener) {
      handleLoss = listener;
    },
  };
}
