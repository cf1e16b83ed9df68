import clamp from 'lodash/clamp.js';
import round from 'lodash/round.js';
import { MAX_TEMPO, MIN_TEMPO } from '../constants/studio.js';

const NUMBER = /-?(\d+([.,]\d+)?|[.,]\d+)/g;

/**
 * Reads a tempo as people type it, such as " 128 ", "128,5" or "128 bpm". Gives `{ tempo }`,
 * held within its limits, or `{ problem }`.
 */
export function parseTempo(text) {
  const numbers = text.normalize('NFKC').match(NUMBER) ?? [];
  if (numbers.length !== 1) {
    return { problem: `Type the tempo as one number, from ${MIN_TEMPO} to ${MAX_TEMPO}` };
  }
  const typed = Number(numbers[0].replace(',', '.'));
  return { tempo: round(clamp(typed, MIN_TEMPO, MAX_TEMPO), 2) };
}
