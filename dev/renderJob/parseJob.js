// A job is a template sound on the keyboard voice, changed in the real units of its controls:
//
//   { "sound": "Init", "set": { "osc1Wave": "pulse", "lowpassCutoff": 800 },
//     "cables": [["lfoWaveOut", "pulseWidthIn"]], "effect": "decimator",
//     "note": 60, "holdSeconds": 1, "seconds": 2 }
//
// It also takes "tempo", "modKey", "lfoSync": "1/16", and "effect": { "type": …, knob: value }.
//
// Or it is a template song, repeated or cut to a length:
//
//   { "song": "Night drive", "tempo": 133, "swing": 0, "bars": 64 }
import { produce } from 'immer';
import mapKeys from 'lodash/mapKeys.js';
import mapValues from 'lodash/mapValues.js';
import times from 'lodash/times.js';
import union from 'lodash/union.js';
import uniqueId from 'lodash/uniqueId.js';
import { CONTROLS } from '../../src/constants/controls.js';
import { EFFECT_TYPES, EFFECTS } from '../../src/constants/effects.js';
import { INPUT_JACK_IDS, OUTPUT_JACK_IDS } from '../../src/constants/jacks.js';
import { LFO_NOTE_VALUES } from '../../src/constants/noteValues.js';
import { MAX_TEMPO, MIN_TEMPO, SONG_BARS } from '../../src/constants/studio.js';
import { plugCable } from '../../src/model/cables.js';
import { createEffectSlot } from '../../src/model/effectSlot.js';
import { syncLfo } from '../../src/model/program.js';
import { plainForm } from '../../src/model/programFile/typedValues.js';
import { projectFromTemplate, SONG_TEMPLATES } from '../../src/model/templates/songs.js';
import { TEMPLATE_PROGRAMS, templateProgram } from '../../src/model/templates/sounds.js';
import { checkBoolean, checkKeys, checkName, checkNumber, JobError } from './checks.js';

const PROGRAM_FIELDS = ['sound', 'set', 'cables', 'effect', 'modKey', 'lfoSync'];
const SOUND_FIELDS = [...PROGRAM_FIELDS, 'note', 'holdSeconds', 'seconds', 'tempo'];
const SONG_FIELDS = ['song', 'tempo', 'swing', 'bars'];
const LFO_SYNCS = LFO_NOTE_VALUES.map(({ label }) => label);
const SWING = { min: 0, max: 100, isWhole: true };
const BARS = { min: 1, max: SONG_BARS, isWhole: true };
const TEMPO = { min: MIN_TEMPO, max: MAX_TEMPO };
const NOTE = { min: 0, max: 127, isWhole: true };
const HOLD_SECONDS = { min: 0, max: 3600 };
const SECONDS = { min: 0.001, max: 3600 };

export const TEMPLATE_NAMES = {
  sounds: TEMPLATE_PROGRAMS.map(({ name }) => name),
  songs: SONG_TEMPLATES.map(({ name }) => name),
};

/** Checks a job, and returns what `startJob` takes. A mistake throws a JobError. */
export function parseJob(job) {
  const fields = checkKeys('A job', job, 'job field', union(SOUND_FIELDS, SONG_FIELDS));
  if (fields.song !== undefined) {
    return parseSongJob(checkKeys('A job', fields, 'song job field', SONG_FIELDS));
  }
  if (fields.sound === undefined) throw new JobError('A job needs a "sound" or a "song"');
  return parseSoundJob(checkKeys('A job', fields, 'sound job field', SOUND_FIELDS));
}

function parseSongJob(job) {
  const name = checkName('song', job.song, TEMPLATE_NAMES.songs);
  const template = SONG_TEMPLATES.find((song) => song.name === name);
  const written = template.arrangement.flat();
  const { tempo = template.tempo, swing = template.swing, bars = written.length } = job;
  const changed = {
    ...template,
    tempo: checkNumber('tempo', tempo, TEMPO),
    swing: checkNumber('swing', swing, SWING),
    arrangement: times(checkNumber('bars', bars, BARS), (bar) => written[bar % written.length]),
  };
  return { project: projectFromTemplate(changed, { name, createId: uniqueId, now: null }) };
}

function parseSoundJob(job) {
  const { note = 60, holdSeconds = 1, tempo = 120 } = job;
  const program = changedProgram(job);
  const gateSeconds = checkNumber('holdSeconds', holdSeconds, HOLD_SECONDS);
  return {
    recipe: { program, note: checkNumber('note', note, NOTE), gateSeconds },
    tempo: checkNumber('tempo', tempo, TEMPO),
    seconds: checkNumber('seconds', job.seconds ?? 2, SECONDS),
  };
}

function changedProgram({ sound, set = {}, cables = [], effect, modKey, lfoSync }) {
  const template = templateProgram(checkName('sound', sound, TEMPLATE_NAMES.sounds));
  return produce(template, (program) => {
    for (const [id, value] of Object.entries(checkValues('set', set, 'control', CONTROLS))) {
      program.params[id] = CONTROLS[id].range.toPosition(value);
      // A rate in hertz means nothing to an LFO that follows the tempo.
      if (id === 'lfoRate') program.tempoSync = false;
    }
    for (const cable of checkCables(cables)) plugCable(program, cable);
    if (effect === null) program.insertEffect.bypass = true;
    else if (effect !== undefined) program.insertEffect = checkEffect(effect);
    if (modKey !== undefined) program.modKey = checkBoolean('modKey', modKey);
    if (lfoSync !== undefined) syncLfo(program, checkName('lfoSync', lfoSync, LFO_SYNCS));
  });
}

/** Values in real units, by the ids of `knobs`. */
function checkValues(what, values, knobKind, knobs) {
  return mapValues(checkKeys(what, values, knobKind, Object.keys(knobs)), (value, id) => {
    const { range } = knobs[id];
    return range.choices ? checkName(id, value, range.choices) : checkNumber(id, value, range);
  });
}

function checkCables(cables) {
  const isPair = (cable) => Array.isArray(cable) && cable.length === 2;
  if (!Array.isArray(cables) || !cables.every(isPair)) {
    throw new JobError('cables must be a list of [output jack, input jack] pairs');
  }
  return cables.map(([from, to], index) => ({
    id: `job:${index}`,
    fromJack: checkName('output jack', from, OUTPUT_JACK_IDS),
    toJack: checkName('input jack', to, INPUT_JACK_IDS),
  }));
}

function checkEffect(effect) {
  const fields = typeof effect === 'object' ? effect : { type: effect };
  const { type: typeName, ...values } = mapKeys(fields, (_, key) => plainForm(key));
  const type = checkName('effect', typeName, EFFECT_TYPES);
  return createEffectSlot(type, checkValues('effect', values, `${type} knob`, EFFECTS[type].knobs));
}
