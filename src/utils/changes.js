// The difference between two versions of immutable JSON data, as a list of { path, value }.
// A change with no value removes its key.
import isPlainObject from 'lodash/isPlainObject.js';

function haveSameShape(before, after) {
  if (Array.isArray(before)) return Array.isArray(after) && before.length === after.length;
  return isPlainObject(before) && isPlainObject(after);
}

/** Parts that both versions share are skipped unread, so the cost follows the size of the edit. */
export function listChanges(before, after, path = []) {
  if (before === after) return [];
  if (!haveSameShape(before, after)) return [{ path, value: after }];
  return Object.keys({ ...before, ...after })
    .filter((key) => before[key] !== after[key])
    .flatMap((key) => listChanges(before[key], after[key], [...path, key]));
}

function withValue(data, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(data) ? [...data] : { ...data };
  copy[key] = withValue(data[key], rest, value);
  if (copy[key] === undefined) delete copy[key];
  return copy;
}

/** Gives a new version in which every untouched part keeps its identity. */
export function applyChanges(data, changes) {
  return changes.reduce((result, { path, value }) => withValue(result, path, value), data);
}
