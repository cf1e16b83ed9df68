import { produce } from 'immer';
import { waitMs } from '../../../test/app/clock.js';
import { blankProject } from '../../../test/blankProject.js';
import {
  HEARTBEAT,
  mountSound,
  page,
  passFrame,
  startSound,
} from '../../../test/sound/startSound.js';

const project = blankProject();
const withCutoff = (position) =>
  produce(project, (draft) => void (draft.program.params.lowpassCutoff = position));

async function startWithProject() {
  const sound = await startSound();
  sound.setProject(project);
  await passFrame();
  page.forget();
  return sound;
}

describe('starting', () => {
  test('the page is a secure context that may play without a touch', async () => {
    await mountSound();

    expect(page.props()).toMatchObject({
      source: { baseUrl: 'https://localhost/', html: expect.stringContaining('<script>') },
      mediaPlaybackRequiresUserAction: false,
    });
  });

  test.each([
    ['https://localhost/', true],
    ['about:blank', true],
    ['https://example.com/', false],
  ])('loading %s is allowed: %s', async (url, isAllowed) => {
    await mountSound();

    expect(page.props().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  test('sound is running only once the audio clock moves', async () => {
    const sound = await mountSound();
    await page.say({ type: 'ready' });
    expect(sound.status.getState().state).toBe('starting');

    await page.say(HEARTBEAT);

    expect(sound.status.getState().state).toBe('running');
  });

  test('Play pressed early waits until the page has the samples and the project', async () => {
    const sound = await mountSound();
    sound.play();
    sound.setProject(project);
    sound.setSample('kick.wav', 'AAAA');

    await page.say({ type: 'ready' });

    expect(page.receivedTypes()).toEqual(['openOutput', 'setSample', 'change', 'play']);
  });

  test('Play pressed early is taken back by Stop', async () => {
    const sound = await mountSound();
    sound.play();
    sound.stop();

    await page.say({ type: 'ready' });

    expect(page.received('play')).toEqual([]);
  });

  test('a key pressed early does not sound late', async () => {
    const sound = await mountSound();
    sound.noteOn('keyboard', 60);

    await page.say({ type: 'ready' });

    expect(page.received('noteOn')).toEqual([]);
  });
});

describe('playing and editing', () => {
  test("a key's message leaves at once", async () => {
    const sound = await startWithProject();

    sound.noteOn('keyboard', 60);

    expect(page.received()).toEqual([
      { type: 'noteOn', player: 'keyboard', note: 60, velocity: 1 },
    ]);
  });

  test('the knob turns of one frame leave as one small message', async () => {
    const sound = await startWithProject();

    [0.1, 0.2, 0.3].forEach((position) => sound.setProject(withCutoff(position)));
    await passFrame();

    const path = ['project', 'program', 'params', 'lowpassCutoff'];
    expect(page.received()).toEqual([{ type: 'change', changes: [{ path, value: 0.3 }] }]);
  });

  test('a knob and the parameter pad share the message of their frame', async () => {
    const sound = await startWithProject();

    sound.setProject(withCutoff(0.1));
    sound.setPadControls({ lowpassPeak: 0.5 });
    await passFrame();

    expect(page.receivedTypes()).toEqual(['change']);
  });

  test('an edit leaves before the note that follows it', async () => {
    const sound = await startWithProject();

    sound.setProject(withCutoff(0.1));
    sound.noteOn('keyboard', 60);

    expect(page.receivedTypes()).toEqual(['change', 'noteOn']);
  });

  test('releasing everything lets go of the parameter pad too', async () => {
    const sound = await startSound();
    sound.setPadControls({ lowpassPeak: 0.5 });
    await passFrame();

    sound.releaseAll();

    expect(page.engineState().padControls).toBeNull();
  });

  test('the transport shows as stopped when the song ends by itself', async () => {
    const sound = await startWithProject();
    sound.play();

    await page.say({ type: 'transport', isPlaying: false });

    expect(sound.status.getState().isPlaying).toBe(false);
  });

  test('closing the project stops the transport', async () => {
    const sound = await startWithProject();
    sound.play();

    sound.setProject(null);

    expect(sound.status.getState().isPlaying).toBe(false);
  });
});

describe('feeds', () => {
  const reportStep = (step) => page.say({ type: 'readings', readings: { position: { step } } });

  test('the page is told which feeds are watched', async () => {
    const sound = await startSound();
    const stopWatchingMeter = sound.watch('meter', jest.fn());
    sound.watch('position', jest.fn());

    stopWatchingMeter();

    expect(page.engineState().feeds).toEqual(['position']);
  });

  test('a second watcher gets the latest value at once', async () => {
    const sound = await startSound();
    sound.watch('position', jest.fn());
    await reportStep(3);
    const listener = jest.fn();

    sound.watch('position', listener);

    expect(listener.mock.calls).toEqual([[{ step: 3 }]]);
  });

  test('a value from before a feed went unwatched is not handed out', async () => {
    const sound = await startSound();
    const stopWatching = sound.watch('position', jest.fn());
    await reportStep(3);
    stopWatching();
    const listener = jest.fn();

    sound.watch('position', listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('health times a message to the audio thread and back', async () => {
    const sound = await startSound();
    const listener = jest.fn();
    sound.watch('health', listener);

    await page.say({ ...HEARTBEAT, load: 0.1 });
    await waitMs(7);
    await page.say({ ...page.received('ping')[0], type: 'pong' });

    expect(listener).toHaveBeenCalledWith({
      sampleRate: 44100,
      outputLatencySeconds: 0.02,
      load: 0.1,
      roundTripSeconds: 0.007,
    });
  });
});
