import isPlainObject from 'lodash/isPlainObject.js';
import {
  choiceIn,
  DECIMAL_OR_THOUSANDS,
  numberIn,
  plainForm,
} from '../../src/model/programFile/typedValues.js';

/** A mistake in a job. Its message is one line, for whoever wrote the job. */
export class JobError extends Error {}

const MOST_NAMES_LISTED = 16;

// JSON would show NaN and Infinity as null.
const quoted = (value) => (typeof value === 'number' ? String(value) : JSON.stringify(value));

/** The one of `names` that `given` spells, whatever its letter case and spaces. */
export function checkName(what, given, names) {
  const name = choiceIn(given, names);
  if (name !== undefined) return name;
  const hint = names.length <= MOST_NAMES_LISTED ? `: use one of ${names.join(', ')}` : '';
  throw new JobError(`Unknown ${what} ${quoted(given)}${hint}`);
}

/** A number in range. It may be in quotes, with a decimal point or comma. */
export function checkNumber(what, given, { min, max, isWhole = false }) {
  const value = numberIn(given);
  if (DECIMAL_OR_THOUSANDS.test(plainForm(given))) {
    throw new JobError(
      `${what} is unclear: write ${plainForm(given).replace(',', '')} or ${value}`
    );
  }
  const isNumber = isWhole ? Number.isInteger(value) : Number.isFinite(value);
  if (isNumber && value >= min && value <= max) return value;
  const kind = isWhole ? 'a whole number' : 'a number';
  throw new JobError(`${what} must be ${kind} from ${min} to ${max}, not ${quoted(given)}`);
}

export function checkBoolean(what, given) {
  return checkName(what, given, [true, false]);
}

/** `object` with its keys spelt as in `names`. `keyKind` says what they are, for a message. */
export function checkKeys(what, object, keyKind, names) {
  if (!isPlainObject(object)) {
    throw new JobError(`${what} must be an object, not ${quoted(object)}`);
  }
  const checked = {};
  for (const [key, value] of Object.entries(object)) {
    const name = checkName(keyKind, key, names);
    if (name in checked) throw new JobError(`The ${keyKind} ${name} is given twice`);
    checked[name] = value;
  }
  return checked;
}
