import { noteToHertz } from '../../src/utils/notes.js';
import { RATE } from './measure.js';
import { playNote } from './playVoice.js';
import { worstAlias } from './spectrum.js';

/** The loudest false tone that Init, changed by `set`, makes on any of `notes`. */
export function worstAliasDb(set, notes, rate = RATE) {
  const aliasDb = (note) =>
    worstAlias(playNote({ set }, { note, rate, seconds: 1.2 }), rate, noteToHertz(note)).db;
  return Math.max(...notes.map(aliasDb));
}
