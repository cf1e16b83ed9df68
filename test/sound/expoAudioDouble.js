// Stands in for expo-audio: players that report their status as Android's do.
import EventEmitter from 'eventemitter3';

export const players = [];

export const setAudioModeAsync = jest.fn(async () => {});

class Player extends EventEmitter {
  playing = false;
  play = () => this.#report(true);
  pause = () => this.#report(false);
  release = () => this.removeAllListeners();

  addListener(name, listener) {
    this.on(name, listener);
    return { remove: () => this.off(name, listener) };
  }

  #report(playing) {
    this.playing = playing;
    this.emit('playbackStatusUpdate', { playing });
  }
}

export function createAudioPlayer(source) {
  players.push(Object.assign(new Player(), { source }));
  return players.at(-1);
}
