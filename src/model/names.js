import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../constants/studio.js';

// Counted in characters, so that an emoji is one and is never cut in half.
const characters = (text) => [...text];

/** The name of a project or program as someone typed it, without its stray spaces. */
export const nameSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/\s+/g, ' '))
  .min(1, 'Enter a name.')
  .refine(
    (name) => characters(name).length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters at most.`
  );

/** `name` with `suffix`, numbered from 2 if that is taken, and shortened to fit. */
export function unusedName(name, takenNames, suffix = '') {
  const taken = new Set(takenNames.map((other) => other.toLowerCase()));
  for (let number = 1; ; number++) {
    const ending = number === 1 ? suffix : `${suffix} ${number}`;
    const start = characters(name).slice(0, MAX_NAME_LENGTH - ending.length);
    const candidate = start.join('').trimEnd() + ending;
    if (!taken.has(candidate.toLowerCase())) return candidate;
  }
}

/** What to call a copy. A copy of a copy is numbered. */
export const copyName = (name, takenNames) =>
  unusedName(name.replace(/ copy( \d+)?$/, ''), takenNames, ' copy');
