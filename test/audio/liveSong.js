import { produce } from 'immer';
import { LiveSession } from '../../src/audioPage/LiveSession.js';
import { FILE_SAMPLE_RATE } from '../../src/constants/studio.js';
import { BLOCK_FRAMES } from '../../src/engine/block.js';
import { Engine } from '../../src/engine/Engine.js';
import { warmUp } from '../../src/engine/warmUp.js';
import { songLength } from '../../src/model/songLength.js';
import { listChanges } from '../../src/utils/changes.js';
import { captureKit } from '../../dev/renderJob/startJob.js';
import { SAMPLES } from './compose.js';

const BLOCKS_PER_SECOND = Math.round(FILE_SAMPLE_RATE / BLOCK_FRAMES);
const FEEDS = ['position', 'meter', 'lights', 'scope'];

// A real port copies each message, which is the browser's work.
const PORT = {
  postMessage({ type, reason }) {
    if (type === 'engineError') throw new Error(reason);
  },
};

const repeatedToTheEnd = produce((project) => {
  const { arrangement } = project;
  const bars = songLength(arrangement);
  arrangement.forEach((bar, at) => (bar.patternIndex = arrangement[at % bars].patternIndex));
  project.mode = 'song';
});

/**
 * Starts a song on all that the audio thread runs, while it is recorded, its four readings are watched,
 * and a key and the pad are held. Returns a function that plays a whole number of seconds.
 */
export function startLiveSong(song) {
  warmUp(FILE_SAMPLE_RATE);
  const engine = new Engine(FILE_SAMPLE_RATE);
  const session = new LiveSession(engine, FILE_SAMPLE_RATE, PORT);
  const send = (type, fields) => session.receive({ type, ...structuredClone(fields) });
  const state = { project: repeatedToTheEnd(song), probe: 'signalOut', feeds: FEEDS };
  for (const [sampleUri, pcm] of Object.entries({ ...SAMPLES, ...captureKit(song) })) {
    send('setSample', { sampleUri, pcm });
  }
  send('change', { changes: listChanges({}, state) });
  send('noteOn', { player: 'keyboard', note: 60, velocity: 1 });
  send('noteOn', { player: 'pad', note: 67, velocity: 0.7 });
  send('startRecording', { takeNumber: 1 });
  send('play');

  const [left, right] = [new Float32Array(BLOCK_FRAMES), new Float32Array(BLOCK_FRAMES)];
  return (seconds) => {
    for (let block = 0; block < seconds * BLOCKS_PER_SECOND; block++) session.render(left, right);
    if (!engine.isPlaying) throw new Error('The song has ended');
  };
}
