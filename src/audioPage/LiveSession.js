import { applyChanges } from '../utils/changes.js';
import { FeedReporter } from './FeedReporter.js';
import { Heartbeat } from './Heartbeat.js';
import { Recorder } from './Recorder.js';

// A scope that nobody watches is given no probe, so that it costs nothing.
const probeOf = ({ feeds, probe }) => (feeds.includes('scope') ? probe : null);

/** All that happens on the audio thread: the app's messages go in, sound and reports come out. */
export class LiveSession {
  #engine;
  #port;
  #feeds;
  #heartbeat;
  #recorder;
  #state = { project: null, audition: null, padControls: null, probe: null, feeds: [] };
  #isReportedPlaying = false;

  #handlers = {
    change: ({ changes }) => this.#setState(applyChanges(this.#state, changes)),
    setSample: ({ sampleUri, pcm }) => this.#engine.setSample(sampleUri, pcm),
    noteOn: ({ player, note, velocity }) => this.#engine.noteOn(player, note, velocity),
    noteOff: ({ player, note }) => this.#engine.noteOff(player, note),
    releaseAll: () => this.#engine.releaseAll(),
    hitDrum: ({ partIndex }) => this.#engine.hitDrum(partIndex),
    setButton: ({ isDown }) => this.#engine.setButton(isDown),
    play: () => {
      this.#engine.play();
      this.#reportTransport();
    },
    stop: () => {
      this.#engine.stop();
      this.#reportTransport();
    },
    silence: () => {
      this.#engine.silence();
      this.#reportTransport();
    },
    startRecording: ({ takeNumber }) => this.#recorder.start(takeNumber),
    stopRecording: () => this.#recorder.stop(),
    ping: ({ sentAtMs }) => this.#port.postMessage({ type: 'pong', sentAtMs }),
  };

  constructor(engine, sampleRate, port) {
    this.#engine = engine;
    this.#port = port;
    this.#feeds = new FeedReporter(engine, sampleRate, port);
    this.#heartbeat = new Heartbeat(sampleRate, port);
    this.#recorder = new Recorder(port);
  }

  receive(message) {
    try {
      this.#handlers[message.type](message);
    } catch (error) {
      // An engine that took half a message no longer matches the app, which will start a new one.
      this.#port.postMessage({ type: 'engineError', reason: error.message });
    }
  }

  render(left, right) {
    this.#heartbeat.startBlock();
    this.#engine.render(left, right, left.length);
    this.#recorder.add(left, right);
    this.#feeds.advance(left.length);
    if (this.#engine.isPlaying !== this.#isReportedPlaying) this.#reportTransport();
    this.#heartbeat.endBlock(left.length);
  }

  #setState(state) {
    const before = this.#state;
    this.#state = state;
    if (state.project !== before.project) this.#engine.setProject(state.project);
    if (state.audition !== before.audition) this.#engine.setAudition(state.audition);
    if (state.padControls !== before.padControls) this.#engine.setPadControls(state.padControls);
    if (probeOf(state) !== probeOf(before)) this.#engine.setProbe(probeOf(state));
    if (state.feeds !== before.feeds) this.#feeds.setWatched(state.feeds);
    this.#heartbeat.isMeasuringLoad = state.feeds.includes('health');
  }

  #reportTransport() {
    this.#isReportedPlaying = this.#engine.isPlaying;
    this.#port.postMessage({ type: 'transport', isPlaying: this.#isReportedPlaying });
  }
}
