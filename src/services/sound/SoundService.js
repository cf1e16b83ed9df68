import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import { createHost } from './createHost.js';
import { EngineState } from './EngineState.js';
import { Feeds } from './Feeds.js';
import { PageLink } from './PageLink.js';
import { Recording } from './Recording.js';
import { reportHealth } from './reportHealth.js';
import { Requests } from './Requests.js';
import { Supervisor } from './Supervisor.js';

/** The app's whole interface to sound. The engine itself runs in the page that `PageView` hosts. */
export function createSoundService({ PageView, audioFocus }) {
  const status = createStore(() => ({ state: 'starting', failure: null, isPlaying: false }));
  const events = new EventEmitter();
  const link = new PageLink();
  const supervisor = new Supervisor(link, status);
  const engineState = new EngineState(link);
  const requests = new Requests(link);
  const recording = new Recording(link);
  const feeds = new Feeds((watched) => {
    engineState.update({ feeds: watched });
    engineState.flush();
  });

  function send(message) {
    engineState.flush();
    link.send(message);
  }

  function claimOutput() {
    supervisor.insistOnSound();
    audioFocus.take();
  }

  function perform(message) {
    send(message);
    claimOutput();
  }

  function ask(message, options) {
    supervisor.expectSound();
    if (!link.isReady) supervisor.retryIfFailed();
    return requests.ask(message, options);
  }

  function stop(type = 'stop') {
    link.withdraw((waiting) => waiting.type === 'play');
    send({ type });
    status.setState({ isPlaying: false });
  }

  function interrupt() {
    recording.stop();
    engineState.update({ padControls: null });
    stop('silence');
    audioFocus.release();
    events.emit('interrupted');
  }

  link.on('readings', ({ readings }) => feeds.deliver(readings));
  link.on('transport', ({ isPlaying }) => status.setState({ isPlaying }));
  reportHealth(link, feeds);
  audioFocus.onLost(interrupt);
  supervisor.on('opened', () => engineState.resend());
  supervisor.on('interrupted', interrupt);
  supervisor.on('lost', () => {
    interrupt();
    recording.end();
  });
  supervisor.on('failed', () => {
    if (!link.isReady) requests.rejectAll('The sound engine could not start');
  });

  return {
    Host: createHost({ PageView, link, supervisor }),
    status,
    retry: () => supervisor.retry(),
    setLargeBuffer: (isOn) => supervisor.setLargeBuffer(isOn),
    /** By the time `listener` is called, the transport has stopped and all notes have ended. */
    onInterrupted(listener) {
      events.on('interrupted', listener);
      return () => void events.off('interrupted', listener);
    },

    setProject(project) {
      engineState.update({ project });
      if (project) {
        supervisor.expectSound();
      } else {
        stop();
        audioFocus.release();
      }
    },
    setAudition: (audition) => engineState.update({ audition }),
    setPadControls: (padControls) => engineState.update({ padControls }),
    setSample: (sampleUri, wavBase64) => engineState.setSample(sampleUri, wavBase64),

    noteOn: (player, note, velocity = 1) => perform({ type: 'noteOn', player, note, velocity }),
    noteOff: (player, note) => send({ type: 'noteOff', player, note }),
    /** Lets go of every note, the button and the parameter pad. */
    releaseAll() {
      engineState.update({ padControls: null });
      send({ type: 'releaseAll' });
    },
    hitDrum: (partIndex) => perform({ type: 'hitDrum', partIndex }),
    setButton: (isDown) => (isDown ? perform : send)({ type: 'setButton', isDown }),
    play() {
      supervisor.retryIfFailed();
      engineState.flush();
      link.sendWhenReady({ type: 'play' });
      status.setState({ isPlaying: true });
      claimOutput();
    },
    stop: () => stop(),

    /** Feeds are 'position', 'meter', 'lights', 'scope' and 'health'. Returns the unsubscriber. */
    watch: (feed, listener) => feeds.watch(feed, listener),
    setProbe: (probe) => engineState.update({ probe }),

    /** Resolves to a WAV file in base64, or to null if the recipe makes no sound. */
    capture: (recipe, tempo) => ask({ type: 'capture', recipe, tempo }),
    bounce: ({ project, kind, includeTail, signal, onChunk }) =>
      ask({ type: 'bounce', project, kind, includeTail }, { signal, onChunk }),
    startRecording(onChunk) {
      if (status.getState().state === 'failed') throw new Error('There is no sound to record');
      engineState.flush();
      recording.start(onChunk);
      claimOutput();
    },
    stopRecording: () => recording.stop(),
  };
}
