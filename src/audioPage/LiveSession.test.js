import { peak } from '../../test/audio/measure.js';
import { blankProject } from '../../test/blankProject.js';
import { createPort } from '../../test/sound/createPort.js';
import { Engine } from '../engine/Engine.js';
import { listChanges } from '../utils/changes.js';
import { PCM_FULL_SCALE } from '../utils/wav.js';
import { LiveSession } from './LiveSession.js';

const RATE = 44100;
const QUANTUM_FRAMES = 128;
const NOTE_ON = { type: 'noteOn', player: 'keyboard', note: 60, velocity: 1 };

function startSession(project = blankProject()) {
  const port = createPort();
  const engine = new Engine(RATE);
  const session = new LiveSession(engine, RATE, port);
  const send = (message) => session.receive(message);
  const set = (fields) => send({ type: 'change', changes: listChanges({}, fields) });

  function render(seconds) {
    const left = new Float32Array(QUANTUM_FRAMES * Math.floor((seconds * RATE) / QUANTUM_FRAMES));
    const right = new Float32Array(QUANTUM_FRAMES);
    for (let at = 0; at < left.length; at += QUANTUM_FRAMES) {
      session.render(left.subarray(at, at + QUANTUM_FRAMES), right);
    }
    return left;
  }

  set({ project, probe: 'signalOut' });
  return { engine, send, set, render, posted: port.posted };
}

test('a key sounds', () => {
  const { send, render } = startSession();

  send(NOTE_ON);

  expect(peak(render(0.1))).toBeGreaterThan(0.1);
});

test('silence ends a held key and the transport', () => {
  const { engine, send, render } = startSession();
  send({ type: 'play' });
  send(NOTE_ON);
  render(0.1);

  send({ type: 'silence' });
  render(0.1);

  expect(peak(render(0.1))).toBe(0);
  expect(engine.isPlaying).toBe(false);
});

test('the end of a song is reported', () => {
  const oneFastBar = blankProject((draft) => {
    Object.assign(draft, { mode: 'song', tempo: 300 });
    draft.arrangement[0].patternIndex = 1;
  });
  const { send, render, posted } = startSession(oneFastBar);

  send({ type: 'play' });
  render(1);

  expect(posted('transport').map(({ isPlaying }) => isPlaying)).toEqual([true, false]);
});

test('Play on an empty song is reported as stopped', () => {
  const { send, render, posted } = startSession(blankProject((draft) => (draft.mode = 'song')));

  send({ type: 'play' });
  render(0.2);

  expect(posted('transport').at(-1).isPlaying).toBe(false);
});

test('a message that the engine cannot take is reported', () => {
  const { set, posted } = startSession();

  set({ project: { tempo: 120 } });

  expect(posted('engineError')).toHaveLength(1);
});

describe('a recording', () => {
  function record(seconds) {
    const { send, render, posted } = startSession();
    send(NOTE_ON);
    send({ type: 'startRecording', takeNumber: 1 });
    const played = render(seconds);
    send({ type: 'stopRecording' });
    render(0.3);
    return { played, chunks: posted('recorded') };
  }

  test('holds every frame that was played', () => {
    const { played, chunks } = record(0.6);

    const left = chunks.flatMap(({ pcm }) => [...pcm]).filter((_, at) => at % 2 === 0);

    expect(left).toEqual([...Int16Array.from(played, (x) => Math.round(x * PCM_FULL_SCALE))]);
  });

  test('comes a quarter of a second at a time, and marks its last chunk', () => {
    const { chunks } = record(0.6);

    expect(chunks.map(({ isLast }) => isLast)).toEqual([false, false, true]);
  });
});

describe('readings', () => {
  test('are not taken while nobody watches', () => {
    const { render, posted } = startSession();

    render(1);

    expect(posted('readings')).toEqual([]);
  });

  test('come just under 30 times a second', () => {
    const { set, render, posted } = startSession();
    set({ feeds: ['position', 'meter', 'lights', 'scope'] });

    render(1);

    expect(posted('readings')).toHaveLength(28);
  });

  test('of a jack stop being gathered when the scope is no longer watched', () => {
    const { engine, set } = startSession();
    const setProbe = jest.spyOn(engine, 'setProbe');

    set({ feeds: ['scope'] });
    set({ feeds: [] });

    expect(setProbe.mock.calls).toEqual([['signalOut'], [null]]);
  });
});

describe('the heartbeat', () => {
  test('comes with the first block, and then twice a second', () => {
    const { render, posted } = startSession();

    render(1.2);

    expect(posted('heartbeat')).toHaveLength(3);
  });

  test('gives the share of time spent rendering while health is watched', () => {
    const { engine, set, render, posted } = startSession();
    jest.useFakeTimers();
    jest.spyOn(engine, 'render').mockImplementation(() => jest.advanceTimersByTime(1));
    set({ feeds: ['health'] });

    render(0.6);

    const quantumMs = (1000 * QUANTUM_FRAMES) / RATE;
    expect(posted('heartbeat').at(-1).load).toBeCloseTo(1 / quantumMs);
  });
});
