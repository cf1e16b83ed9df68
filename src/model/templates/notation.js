// Reads the rows that template songs are written in. A `|` between beats is only for the eye, and a
// row of fewer than 16 steps cycles at its own length.
//
//   drums  'x...|x..x'       x is a hit
//   notes  'A2 - . ~C3'      a note, held on, a rest, and a note slid to with no new attack
//   knobs  '300 - 900 -'     values in the destination's real units; - repeats the one before
import keyBy from 'lodash/keyBy.js';
import { STEPS_PER_BAR } from '../../constants/studio.js';
import { noteName } from '../../utils/notes.js';
import { STEP_RANGES } from '../destinations.js';
import { stepControl } from '../sequencerChannel.js';

const REST = '.';
const HOLD = '-';
const SLIDE = '~';

const wordsOf = (row) => row.match(/[^\s|]+/g);

const hasValue = (word) => word !== REST && word !== HOLD;

/** Steps past a short row's end repeat it, so that they are of use if the row is lengthened. */
const fillBar = (values) =>
  Array.from({ length: STEPS_PER_BAR }, (_, step) => values[step % values.length]);

/** A knob with no value of its own stays where the last one was. */
function knobPositions(words, toPosition) {
  const valueAt = (_, step) => words.slice(0, step + 1).findLast(hasValue) ?? words.find(hasValue);
  return fillBar(words.map(valueAt).map(toPosition));
}

const NOTES_BY_NAME = keyBy(STEP_RANGES.note.choices, noteName);

const notePosition = (word) => STEP_RANGES.note.toPosition(NOTES_BY_NAME[word.replace(SLIDE, '')]);

function switchOf(word) {
  if (word === REST) return 'off';
  return word === HOLD || word.startsWith(SLIDE) ? 'tie' : 'on';
}

/** The fields of a drum part that a row sets. */
export function readDrumRow(row) {
  const hits = [...wordsOf(row).join('')].map((mark) => mark === 'x');
  return { steps: fillBar(hits), stepCount: hits.length };
}

/** The fields of a sequencer channel that a row sets. */
export function readChannelRow(destination, row) {
  const words = wordsOf(row);
  const channel = { destination, stepCount: words.length };
  if (destination === 'note') {
    const switches = fillBar(words.map(switchOf));
    return { ...channel, steps: knobPositions(words, notePosition), switches };
  }
  const { range } = stepControl(destination);
  return { ...channel, steps: knobPositions(words, (word) => range.toPosition(Number(word))) };
}
