// A job is a template sound on the keyboard voice, changed in the real units of its controls:
//
//   { "sound": "Init", "set": { "osc1Wave": "pulse", "lowpassCutoff": 800 },
//     "cables": [["lfoWaveOut", "pulseWidthIn"]], "effect": "decimator",
//     "note": 60, "holdSeconds": 1, "seconds": 2 }
//
// It also takes "tempo", "modKey", "lfoSync": "1/16", and "effect": { "type": …, knob: value }.
import { produce } from 'immer';
import mapValues from 'lodash/mapValues.js';
import { CONTROLS } from '../../src/constants/controls.js';
import { EFFECT_TYPES, EFFECTS } from '../../src/constants/effects.js';
import { INPUT_JACK_IDS, OUTPUT_JACK_IDS } from '../../src/constants/jacks.js';
import { LFO_NOTE_VALUES } from '../../src/constants/noteValues.js';
import { MAX_TEMPO, MIN_TEMPO } from '../../src/constants/studio.js';
import { plugCable } from '../../src/model/cables.js';
import { createEffectSlot } from '../../src/model/effectSlot.js';
import { programFromTemplate } from '../../src/model/program.js';
import { TEMPLATE_PROGRAMS } from '../../src/model/templates/sounds.js';
import { checkBoolean, checkKeys, checkName, checkNumber, JobError } from './checks.js';

const SOUND_FIELDS = [
  ...['sound', 'set', 'cables', 'effect', 'modKey', 'lfoSync'],
  ...['note', 'holdSeconds', 'seconds', 'tempo'],
];
const TEMPO = { min: MIN_TEMPO, max: MAX_TEMPO };
const NOTE = { min: 0, max: 127, isWhole: true };
const HOLD_SECONDS = { min: 0, max: 3600 };
const SECONDS = { min: 0.001, max: 3600 };

export const TEMPLATE_NAMES = { sounds: TEMPLATE_PROGRAMS.map(({ name }) => name), songs: [] };

/** Checks a job, and returns what `startJob` takes. A mistake throws a JobError. */
export function parseJob(job) {
  return parseSoundJob(checkKeys('A job', job, 'job field', SOUND_FIELDS));
}

function parseSoundJob(job) {
  if (job.sound === undefined) throw new JobError('A job needs a "sound"');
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
  const name = checkName('sound', sound, TEMPLATE_NAMES.sounds);
  const template = TEMPLATE_PROGRAMS.find((program) => program.name === name);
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
    if (lfoSync !== undefined) syncLfo(program, lfoSync);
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
  const { type: typeName, ...values } = typeof effect === 'object' ? effect : { type: effect };
  const type = checkName('effect', typeName, EFFECT_TYPES);
  return createEffectSlot(type, checkValues('effect', values, `${type} knob`, EFFECTS[type].knobs));
}

function syncLfo(program, noteValue) {
  const labels = LFO_NOTE_VALUES.map(({ label }) => label);
  const synced = programFromTemplate({ lfoSync: checkName('lfoSync', noteValue, labels) });
  program.tempoSync = true;
  program.params.lfoRate = synced.params.lfoRate;
}
