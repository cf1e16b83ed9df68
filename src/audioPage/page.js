/* global WORKER_SOURCE, WORKLET_SOURCE -- scripts/buildAudioPage.js defines them */
// The page's main thread. It has no interface: it passes messages between the app, the worklet that
// plays and the worker that bounces, and does the work that the audio thread has no time for.
import { decode } from 'base64-arraybuffer';
import { writePageMessage } from '../utils/pageMessages.js';
import { decodeWav } from '../utils/wav.js';
import { createRelay } from './createRelay.js';
import { LiveOutput } from './LiveOutput.js';

const urlOf = (source) => URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
const tellApp = (message) => window.ReactNativeWebView.postMessage(writePageMessage(message));

const output = new LiveOutput(urlOf(WORKLET_SOURCE), createRelay(tellApp));

const worker = new Worker(urlOf(WORKER_SOURCE));
worker.onmessage = ({ data }) => tellApp(data);
worker.onerror = () => tellApp({ type: 'died' });

const tellWorker = (message) => worker.postMessage(message);
const tellWorklet = (message) => output.post(message);

function perform(message) {
  tellWorklet(message);
  output.reclaim();
}

const ROUTES = {
  openOutput: ({ hasLargeBuffer }) => output.open(hasLargeBuffer),
  setAsleep: ({ isAsleep }) => output.setAsleep(isAsleep),
  setSample({ type, sampleUri, wavBase64 }) {
    const pcm = wavBase64 === null ? null : decodeWav(decode(wavBase64));
    tellWorklet({ type, sampleUri, pcm });
    tellWorker({ type, sampleUri, pcm });
  },
  noteOn: perform,
  hitDrum: perform,
  setButton: perform,
  play: perform,
  startRecording: perform,
  capture: tellWorker,
  bounce: tellWorker,
  chunkTaken: tellWorker,
  cancel: tellWorker,
};

function handleAppMessage({ data }) {
  const message = JSON.parse(data);
  const route = ROUTES[message.type] ?? tellWorklet;
  route(message);
}

// react-native-webview delivers to the window on iOS and to the document on Android.
window.addEventListener('message', handleAppMessage);
document.addEventListener('message', handleAppMessage);

// Only WebKit has this. Without it, the silent switch of an iPhone mutes Web Audio.
if (navigator.audioSession) navigator.audioSession.type = 'playback';

tellApp({ type: 'ready' });
