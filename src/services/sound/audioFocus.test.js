import { Platform } from 'react-native';
import { players, setAudioModeAsync } from '../../../test/sound/expoAudioDouble.js';
import { passFrame, startSound } from '../../../test/sound/startSound.js';

async function playOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const sound = await startSound();
  sound.play();
  await passFrame();
  return sound;
}

test('iOS needs no player to hold the focus', async () => {
  await playOn('ios');

  expect(players).toEqual([]);
});

test('Play takes the focus on Android with a looping player that does not mix', async () => {
  await playOn('android');

  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ interruptionMode: 'doNotMix' }]);
  expect(players).toMatchObject([
    { source: { uri: 'file:///silence.wav' }, loop: true, playing: true },
  ]);
});

test('losing the focus stops the transport', async () => {
  const sound = await playOn('android');

  players[0].pause();

  expect(sound.status.getState().isPlaying).toBe(false);
});

test('the next note takes a lost focus back', async () => {
  const sound = await playOn('android');
  players[0].pause();

  sound.noteOn('keyboard', 60);
  await passFrame();

  expect(players).toMatchObject([{ playing: true }]);
});

test('closing the project gives the focus back, and that is no interruption', async () => {
  const sound = await playOn('android');
  const listener = jest.fn();
  sound.onInterrupted(listener);

  sound.setProject(null);

  expect(players[0].playing).toBe(false);
  expect(listener).not.toHaveBeenCalled();
});
