// Values as people type them. Each reader takes the `place` of its value, such as
// "controls.glide", and throws an error that names it.
import isPlainObject from 'lodash/isPlainObject.js';
import truncate from 'lodash/truncate.js';

const NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/;
export const DECIMAL_OR_THOUSANDS = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const MOST_CHOICES_LISTED = 8;

/** Text without what does not change its meaning: letter case, spaces and typographic forms. */
export const plainForm = (typed) =>
  String(typed).normalize('NFKC').replace(/\s/g, '').replace('−', '-').toLowerCase();

function shown(typed) {
  if (typed === undefined) return 'missing';
  return typeof typed === 'number' ? String(typed) : truncate(JSON.stringify(typed));
}

function refuse(place, typed, advice) {
  throw new Error(`In program.json, ${place} is ${shown(typed)}. ${advice}`);
}

/** NaN for what is not a number. */
export function numberIn(typed) {
  if (typeof typed === 'object') return NaN;
  const text = plainForm(typed).replace(',', '.');
  return NUMBER.test(text) ? Number(text) : NaN;
}

export function readNumber(typed, { min, max }, place) {
  if (DECIMAL_OR_THOUSANDS.test(plainForm(typed))) {
    refuse(place, typed, `Write ${plainForm(typed).replace(',', '')} or ${numberIn(typed)}.`);
  }
  const number = numberIn(typed);
  if (number >= min && number <= max) return number;
  return refuse(place, typed, `Use a number from ${min} to ${max}.`);
}

/** The one of `choices` that is meant, or undefined. */
export const choiceIn = (typed, choices) =>
  choices.find((one) => plainForm(one) === plainForm(typed) || one === numberIn(typed));

export function readChoice(typed, choices, place) {
  const choice = choiceIn(typed, choices);
  if (choice !== undefined) return choice;
  const listed = choices.slice(0, MOST_CHOICES_LISTED).join(', ');
  const ending = choices.length > MOST_CHOICES_LISTED ? ' and so on' : '';
  return refuse(place, typed, `Use one of ${listed}${ending}.`);
}

export const readSwitch = (typed, place) => readChoice(typed, [true, false], place);

/** `schema` is a zod schema for a string. */
export function readText(typed, schema, place) {
  if (typeof typed !== 'string') refuse(place, typed, 'Use text in quotes.');
  const { data, error } = schema.safeParse(typed);
  return error ? refuse(place, typed, error.issues[0].message) : data;
}

/** An object under its proper field `names`. A mistyped name is refused, not passed over. */
export function readFields(typed, names, place) {
  if (!isPlainObject(typed)) refuse(place, typed, 'Use fields between { and }.');
  const fields = {};
  for (const [typedName, value] of Object.entries(typed)) {
    const name = names.find((known) => plainForm(known) === plainForm(typedName));
    const start = `In program.json, ${place} has the field ${shown(typedName)}`;
    if (!name) throw new Error(`${start}, which is unknown. Check its spelling, or remove it.`);
    if (name in fields) throw new Error(`${start} twice. Keep one.`);
    fields[name] = value;
  }
  return fields;
}

export function readList(typed, place) {
  return Array.isArray(typed) ? typed : refuse(place, typed, 'Use a list between [ and ].');
}
