import { encode } from 'base64-arraybuffer';
import pull from 'lodash/pull.js';
import { createStore } from 'zustand/vanilla';
import { FILE_SAMPLE_RATE } from '../src/constants/studio.js';
import { Feeds } from '../src/services/sound/Feeds.js';
import { cancellation } from '../src/services/sound/Requests.js';
import { encodeWav } from '../src/utils/wav.js';

const CHUNKS_PER_BOUNCE = 4;
const QUARTER_SECOND_TONE = Int16Array.from(
  { length: FILE_SAMPLE_RATE / 2 },
  (_, at) => 8000 * Math.sin(Math.floor(at / 2) / 16)
);

/**
 * The sound service's interface with no engine behind it, for tests of screens. A capture is a
 * quarter of a second long, a bounce one second, and a recording gets a last quarter second when
 * it stops. `fake` holds what the engine would know, and the levers that a test may pull.
 */
export function createFakeSoundService() {
  const status = createStore(() => ({ state: 'running', failure: null, isPlaying: false }));
  const feeds = new Feeds((watched) => (fake.watched = watched));
  const interruptionListeners = new Set();
  const chunk = () => encode(QUARTER_SECOND_TONE.buffer);
  let onRecorded = null;

  const fake = {
    project: null,
    audition: null,
    padControls: null,
    probe: 'signalOut',
    samples: new Map(),
    notes: { keyboard: [], pad: [] },
    playedNotes: [],
    drumHits: [],
    captures: [],
    bounces: [],
    watched: [],
    isButtonDown: false,
    isRecording: false,
    hasLargeBuffer: false,
    isCaptureSilent: false,

    emit: (feed, value) => feeds.deliver({ [feed]: value }),
    recordChunk: () => onRecorded(chunk()),
    fail: (failure) => status.setState({ state: 'failed', failure, isPlaying: false }),
    interrupt() {
      releaseAll();
      status.setState({ isPlaying: false });
      interruptionListeners.forEach((listener) => listener());
    },
  };

  const setterOf = (field) => (value) => {
    fake[field] = value;
  };

  function releaseAll() {
    fake.notes = { keyboard: [], pad: [] };
    fake.padControls = null;
    fake.isButtonDown = false;
  }

  return {
    fake,
    Host: () => null,
    status,
    retry: () => status.setState({ state: 'running', failure: null }),
    setLargeBuffer: setterOf('hasLargeBuffer'),
    onInterrupted(listener) {
      interruptionListeners.add(listener);
      return () => void interruptionListeners.delete(listener);
    },

    setProject(project) {
      fake.project = project;
      if (!project) status.setState({ isPlaying: false });
    },
    setAudition: setterOf('audition'),
    setPadControls: setterOf('padControls'),
    setSample(sampleUri, wavBase64) {
      if (wavBase64 === null) fake.samples.delete(sampleUri);
      else fake.samples.set(sampleUri, wavBase64);
    },

    noteOn(player, note, velocity = 1) {
      pull(fake.notes[player], note).push(note);
      fake.playedNotes.push({ player, note, velocity });
    },
    noteOff: (player, note) => void pull(fake.notes[player], note),
    releaseAll,
    hitDrum: (partIndex) => void fake.drumHits.push(partIndex),
    setButton: setterOf('isButtonDown'),
    play: () => status.setState({ isPlaying: true }),
    stop: () => status.setState({ isPlaying: false }),

    watch: (feed, listener) => feeds.watch(feed, listener),
    setProbe: setterOf('probe'),

    async capture(recipe, tempo) {
      fake.captures.push({ recipe, tempo });
      return fake.isCaptureSilent ? null : encode(encodeWav(QUARTER_SECOND_TONE));
    },
    async bounce({ signal, onChunk, ...job }) {
      fake.bounces.push(job);
      for (let count = 1; count <= CHUNKS_PER_BOUNCE && !signal?.aborted; count++) {
        await onChunk(chunk(), count / CHUNKS_PER_BOUNCE);
      }
      if (signal?.aborted) throw cancellation();
    },
    startRecording(onChunk) {
      fake.isRecording = true;
      onRecorded = onChunk;
    },
    async stopRecording() {
      if (!fake.isRecording) return;
      fake.isRecording = false;
      fake.recordChunk();
    },
  };
}
