// program.json: a program in real units, for people and other apps. See docs/program-file.md.
import clamp from 'lodash/clamp.js';
import mapKeys from 'lodash/mapKeys.js';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { CONTROLS } from '../../constants/controls.js';
import { EFFECT_TYPES, EFFECTS } from '../../constants/effects.js';
import { INPUT_JACK_IDS, OUTPUT_JACK_IDS } from '../../constants/jacks.js';
import { plugCable } from '../cables.js';
import { nameSchema } from '../names.js';
import { INIT_PROGRAM } from '../program.js';
import { synthControl } from '../synthControl.js';
import { PROGRAM_CATEGORIES } from '../templates/sounds.js';
import { parseEditedJson } from './editedJson.js';
import * as typed from './typedValues.js';

const FORMAT = 'jackfield-program';
const FORMAT_VERSION = 1;
const SIGNIFICANT_DIGITS = 6;
const MAX_DESCRIPTION_LENGTH = 200;
const FIELDS = [
  'format',
  'formatVersion',
  'name',
  'category',
  'description',
  'modKey',
  'tempoSync',
  'controls',
  'insertEffect',
  'cables',
];

const descriptionSchema = z
  .string()
  .trim()
  .max(MAX_DESCRIPTION_LENGTH, `Use ${MAX_DESCRIPTION_LENGTH} characters at most.`);

const controlsFor = (tempoSync) => mapValues(CONTROLS, (_, id) => synthControl(id, tempoSync));

// A synced LFO rate is a note value, which goes by its label.
const choiceName = (choice) => choice.label ?? choice;

function writeValues(controls, positions) {
  return mapValues(controls, ({ range }, id) => {
    const value = range.toValue(positions[id]);
    return range.choices ? choiceName(value) : Number(value.toPrecision(SIGNIFICANT_DIGITS));
  });
}

export function writeProgramJson(program) {
  const { name, category, description, modKey, tempoSync } = program;
  const { type, bypass, params } = program.insertEffect;
  const file = {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    name,
    category,
    description,
    modKey,
    tempoSync,
    controls: writeValues(controlsFor(tempoSync), program.params),
    insertEffect: { type, bypass, knobs: writeValues(EFFECTS[type].knobs, params) },
    cables: program.cables.map(({ fromJack, toJack }) => ({ fromJack, toJack })),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

function readPosition(value, range, place) {
  if (!range.choices) return clamp(range.toPosition(typed.readNumber(value, range, place)), 0, 1);
  const name = typed.readChoice(value, range.choices.map(choiceName), place);
  return range.toPosition(range.choices.find((choice) => choiceName(choice) === name));
}

function readPositions(values, controls, place) {
  const given = typed.readFields(values, Object.keys(controls), place);
  return mapValues(controls, ({ range, init }, id) =>
    id in given ? readPosition(given[id], range, `${place}.${id}`) : range.toPosition(init)
  );
}

function readEffect(effect) {
  const fields = typed.readFields(effect, ['type', 'bypass', 'knobs'], 'insertEffect');
  const type = typed.readChoice(fields.type, EFFECT_TYPES, 'insertEffect.type');
  return {
    type,
    params: readPositions(fields.knobs ?? {}, EFFECTS[type].knobs, 'insertEffect.knobs'),
    bypass: typed.readSwitch(fields.bypass ?? false, 'insertEffect.bypass'),
  };
}

function readCables(cables) {
  const patch = { cables: [] };
  typed.readList(cables, 'cables').forEach((cable, index) => {
    const place = `cable ${index + 1}`;
    const ends = typed.readFields(cable, ['fromJack', 'toJack'], place);
    const fromJack = typed.readChoice(ends.fromJack, OUTPUT_JACK_IDS, `fromJack of ${place}`);
    const toJack = typed.readChoice(ends.toJack, INPUT_JACK_IDS, `toJack of ${place}`);
    if (patch.cables.some((other) => other.toJack === toJack)) {
      throw new Error(`In program.json, two cables go to ${toJack}. An input takes one.`);
    }
    plugCable(patch, { id: `file:${toJack}`, fromJack, toJack });
  });
  return patch.cables;
}

// This comes first, because another app's file or a newer one may have any other fields.
function checkFormat(file) {
  const { format, formatversion } = mapKeys(file, (_, name) => typed.plainForm(name));
  if (typed.plainForm(format) !== FORMAT) throw new Error('It is not a Jackfield program.');
  if (typed.numberIn(formatversion) > FORMAT_VERSION) {
    throw new Error('It comes from a newer Jackfield. Update the app to import it.');
  }
  typed.readChoice(formatversion, [FORMAT_VERSION], 'formatVersion');
}

/** The sound, name, category and description in a program.json. Throws with what is wrong. */
export function readProgramJson(bytes) {
  const parsed = parseEditedJson(bytes);
  checkFormat(parsed);
  const file = typed.readFields(parsed, FIELDS, 'the program');
  const category = file.category ?? INIT_PROGRAM.category;
  const tempoSync = typed.readSwitch(file.tempoSync ?? false, 'tempoSync');
  return {
    name: typed.readText(file.name, nameSchema, 'name'),
    category: typed.readChoice(category, PROGRAM_CATEGORIES, 'category'),
    description: typed.readText(file.description ?? '', descriptionSchema, 'description'),
    params: readPositions(file.controls, controlsFor(tempoSync), 'controls'),
    modKey: typed.readSwitch(file.modKey ?? false, 'modKey'),
    tempoSync,
    insertEffect: file.insertEffect ? readEffect(file.insertEffect) : INIT_PROGRAM.insertEffect,
    cables: readCables(file.cables ?? []),
  };
}
