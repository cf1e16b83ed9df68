// Notes are MIDI numbers: 60 is C4, and 69 is A4 at 440 Hz.

export const KEY_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

export const C3 = 48;

export const noteName = (note) => `${KEY_NAMES[note % 12]}${Math.floor(note / 12) - 1}`;

export const noteToHertz = (note) => 440 * 2 ** ((note - 69) / 12);
