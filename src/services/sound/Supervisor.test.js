import { act } from '@testing-library/react-native';
import { setAppState } from '../../../test/app/appState.js';
import { waitMs } from '../../../test/app/clock.js';
import { blankProject } from '../../../test/blankProject.js';
import { HEARTBEAT, mountSound, page, startSound } from '../../../test/sound/startSound.js';

const project = blankProject();

const startCall = () => page.say({ type: 'outputState', isInterrupted: true });
const endCall = () => page.say({ type: 'outputState', isInterrupted: false });

async function startPlaying() {
  const sound = await startSound();
  sound.setProject(project);
  sound.setSample('kick.wav', 'AAAA');
  sound.play();
  page.forget();
  return sound;
}

async function failToStart() {
  const sound = await mountSound();
  sound.setProject(project);
  await waitMs(30_000);
  return sound;
}

describe.each([
  ['a call', startCall],
  ['the background', () => setAppState('background')],
  ['a frozen clock', () => waitMs(3000)],
  ['a dead page', page.die],
])('%s', (_, happen) => {
  test('stops the transport before the listeners are told', async () => {
    const sound = await startPlaying();
    const wasPlaying = [];
    sound.onInterrupted(() => wasPlaying.push(sound.status.getState().isPlaying));

    await happen();

    expect(wasPlaying).toEqual([false]);
  });
});

test.each([
  ['a call', startCall],
  ['the background', () => setAppState('background')],
])('%s ends the held notes and lets go of the parameter pad', async (_, happen) => {
  const sound = await startPlaying();
  sound.setPadControls({ lowpassPeak: 1 });
  sound.noteOn('pad', 60);

  await happen();

  const toEngine = page.receivedTypes().filter((type) => type !== 'setAsleep');
  expect(toEngine.at(-1)).toBe('silence');
  expect(page.engineState().padControls).toBeNull();
});

test('a glance at the notifications does not stop the music', async () => {
  const sound = await startPlaying();

  await setAppState('inactive');

  expect(sound.status.getState().isPlaying).toBe(true);
});

test('the output wakes on the return from the background', async () => {
  await startPlaying();
  await setAppState('background');

  await setAppState('active');

  expect(page.received().at(-1)).toEqual({ type: 'setAsleep', isAsleep: false });
});

test.each([
  ['during a call', startCall],
  ['in the background', () => setAppState('background')],
])('a clock that stands still %s is left alone', async (_, happen) => {
  await startPlaying();
  await happen();

  await waitMs(60_000);

  expect(page.received('openOutput')).toEqual([]);
  expect(page.count()).toBe(1);
});

test('an output that is held before anyone wants sound is no failure', async () => {
  const sound = await mountSound();
  await page.say({ type: 'ready' });

  await waitMs(60_000);

  expect(sound.status.getState().state).toBe('starting');
});

test('a clock that stays frozen after a call gets a new output with the project', async () => {
  await startPlaying();
  await startCall();
  await endCall();

  await waitMs(3000);

  expect(page.received('openOutput')).toHaveLength(1);
  expect(page.engineState().project).toEqual(project);
});

test('a bounce during a call is not cut short by repairs', async () => {
  const sound = await startPlaying();
  await startCall();

  sound.bounce({ project, kind: 'songBounce' });
  await waitMs(60_000);

  expect(page.count()).toBe(1);
});

test('a key brings a new output when the end of a call was never reported', async () => {
  const sound = await startPlaying();
  await startCall();

  sound.noteOn('keyboard', 60);
  await waitMs(3000);

  expect(page.received('openOutput')).toHaveLength(1);
});

test('a page that reloads by itself is replaced', async () => {
  await startPlaying();

  await page.say({ type: 'ready' });

  expect(page.count()).toBe(2);
});

test('the page is replaced when a new output does not help', async () => {
  await startPlaying();

  await waitMs(3000 + 8000);

  expect(page.count()).toBe(2);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'after %s a new page gets the project and its samples',
  async (event) => {
    await startPlaying();

    await act(() => page.props()[event]());
    await page.say({ type: 'ready' });

    expect(page.count()).toBe(2);
    expect(page.engineState().project).toEqual(project);
    expect(page.received('setSample')).toMatchObject([
      { sampleUri: 'kick.wav', wavBase64: 'AAAA' },
    ]);
  }
);

test('the end of a page that was replaced does not end the new one', async () => {
  await startPlaying();
  const oldProps = page.props();
  await page.die();

  await act(() => oldProps.onContentProcessDidTerminate());

  expect(page.count()).toBe(2);
});

test('sound that never starts is reported with its cause', async () => {
  const sound = await failToStart();

  expect(sound.status.getState()).toMatchObject({
    state: 'failed',
    failure: 'The audio output is not responding',
  });
});

test.each([
  ['Retry', (sound) => act(() => sound.retry())],
  ['Play', (sound) => act(() => sound.play())],
  ['a return to the app', () => setAppState('active')],
])('%s starts failed sound again', async (_, happen) => {
  const sound = await failToStart();
  const pagesBefore = page.count();

  await happen(sound);

  expect(page.count()).toBe(pagesBefore + 1);
  expect(sound.status.getState().state).toBe('starting');
});

test.each([
  ['at once each time is given up', 1, 'failed'],
  ['now and then is always replaced', 10, 'starting'],
])('a page that dies %s', async (_, beatsOfLife, state) => {
  const sound = await mountSound();

  for (let death = 0; death < 3; death++) {
    await page.say({ type: 'ready' });
    for (let beat = 0; beat < beatsOfLife; beat++) await page.say(HEARTBEAT);
    await page.die();
  }

  expect(sound.status.getState().state).toBe(state);
});

test('the larger buffer opens a new output', async () => {
  const sound = await startPlaying();

  sound.setLargeBuffer(true);

  expect(page.received('openOutput')).toEqual([{ type: 'openOutput', hasLargeBuffer: true }]);
});
