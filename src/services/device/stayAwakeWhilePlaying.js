import { whileAwake } from '../whileAwake.js';

/** A song outlasts the screen's timeout, and a device that locks would stop it. */
export function stayAwakeWhilePlaying(sound) {
  let letSleep = null;
  sound.status.subscribe(({ isPlaying }, before) => {
    if (isPlaying === before.isPlaying) return;
    if (isPlaying) whileAwake(() => new Promise((resolve) => (letSleep = resolve)));
    else letSleep();
  });
}
