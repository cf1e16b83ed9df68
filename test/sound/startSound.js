// The sound service as it ships, with only the native libraries replaced and the clock faked.
import { act, render } from '@testing-library/react-native';
import { createAudioFocus } from '../../src/services/sound/audioFocus.js';
import AudioPageView from '../../src/services/sound/AudioPageView.js';
import { createSoundService } from '../../src/services/sound/SoundService.js';
import { applyChanges } from '../../src/utils/changes.js';
import { writePageMessage } from '../../src/utils/pageMessages.js';
import { stopClock, waitMs } from '../app/clock.js';
import { players } from './expoAudioDouble.js';
import { webViews } from './webViewDouble.js';

jest.mock('react-native-webview', () => jest.requireActual('./webViewDouble.js'));

export const HEARTBEAT = { type: 'heartbeat', sampleRate: 44100, outputLatencySeconds: 0.02 };

export const passFrame = () => waitMs(17);

/** The page in the newest web view. */
export const page = {
  props: () => webViews.at(-1).props,
  count: () => webViews.length,
  say: (message) =>
    act(() => page.props().onMessage({ nativeEvent: { data: writePageMessage(message) } })),
  die: () => act(() => page.props().onRenderProcessGone()),
  received: (type) => webViews.at(-1).received.filter((sent) => !type || sent.type === type),
  receivedTypes: () => page.received().map(({ type }) => type),
  forget: () => webViews.at(-1).received.splice(0),
  engineState: () =>
    page.received('change').reduce((state, { changes }) => applyChanges(state, changes), {}),
};

export async function mountSound() {
  stopClock();
  webViews.length = 0;
  players.length = 0;
  const files = { writeBase64: jest.fn(async () => {}), uriOf: async (path) => `file:///${path}` };
  const audioFocus = createAudioFocus({ files });
  const sound = createSoundService({ PageView: AudioPageView, audioFocus });
  await render(<sound.Host />);
  return sound;
}

export async function startSound() {
  const sound = await mountSound();
  await page.say({ type: 'ready' });
  await page.say(HEARTBEAT);
  page.forget();
  return sound;
}
