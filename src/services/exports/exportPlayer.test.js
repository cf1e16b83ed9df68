import { createAudioPlayer } from 'expo-audio';
import { settle, startServices } from '../../../test/app/startServices.js';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  })),
}));

let app;
beforeEach(async () => {
  app = await startServices();
});

const playingId = () => app.mixdowns.player.status.getState().playingId;

async function play(id) {
  const ended = app.mixdowns.player.play({ id, fileUri: `${id}.wav` });
  await settle();
  const native = createAudioPlayer.mock.results.at(-1).value;
  return { ended, native, report: native.addListener.mock.lastCall[1] };
}

test('playing an export stops the transport', async () => {
  app.sound.play();

  await play('first');

  expect(app.sound.status.getState().isPlaying).toBe(false);
});

test('the end of the file ends playing', async () => {
  const { ended, report } = await play('first');

  report({ playing: false, didJustFinish: true });
  await ended;

  expect(playingId()).toBeNull();
});

test('a pause by the system ends playing, so that it does not resume after a call', async () => {
  const { ended, native, report } = await play('first');

  report({ playing: true });
  report({ playing: false });
  await ended;

  expect(native.release).toHaveBeenCalled();
});

test('a second export takes over from the first', async () => {
  const first = await play('first');

  await play('second');

  expect(first.native.release).toHaveBeenCalled();
  expect(playingId()).toBe('second');
});

test('a file that cannot be played fails with the reason', async () => {
  const { ended, report } = await play('first');

  report({ playing: false, error: 'Source error' });

  await expect(ended).rejects.toThrow('Source error');
});
