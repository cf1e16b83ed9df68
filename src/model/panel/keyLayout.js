// The keyboard's geometry, in shares of its width and height.
import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import { C3, noteName } from '../../utils/notes.js';

/** The keyboard's first C before any octave shift. */
export const HOME_NOTE = C3;
export const BLACK_KEY_LENGTH = 0.6;

const BLACK_KEY_WIDTH = 0.62;

// As on a piano, the outer black keys of each group lean away from it. In white key widths.
const LEANS = { 1: -0.07, 3: 0.07, 6: -0.1, 8: 0, 10: 0.1 };

const isBlack = (note) => noteName(note).includes('#');

/** `{ note, isBlack, left, width }` for each key. Both ends of the keyboard are white. */
export function layOutKeys(keyCount) {
  const firstNote = isBlack(HOME_NOTE + keyCount - 1) ? HOME_NOTE - 1 : HOME_NOTE;
  const notes = range(firstNote, firstNote + keyCount);
  const whiteNotes = notes.filter((note) => !isBlack(note));
  const whiteWidth = 1 / whiteNotes.length;

  return notes.map((note) => {
    if (!isBlack(note)) {
      const left = whiteNotes.indexOf(note) * whiteWidth;
      return { note, isBlack: false, left, width: whiteWidth };
    }
    const centre = (whiteNotes.indexOf(note + 1) + LEANS[note % 12]) * whiteWidth;
    const width = BLACK_KEY_WIDTH * whiteWidth;
    return { note, isBlack: true, left: centre - width / 2, width };
  });
}

/** The key under a point. A point beyond the keyboard gives the key at that edge. */
export function keyAt(keys, across, down) {
  const within = clamp(across, 0, 1);
  const isOnBlackKey = (key) =>
    key.isBlack && down < BLACK_KEY_LENGTH && within >= key.left && within < key.left + key.width;
  return keys.find(isOnBlackKey) ?? keys.findLast((key) => !key.isBlack && key.left <= within);
}
