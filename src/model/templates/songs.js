// A template song names its sounds, and writes its patterns in the rows of `notation.js`:
//   kit          six parts in order, each a sound with its part's knobs
//   patterns     by name. Each has a `note` row, up to two `knobs` rows by destination, and `drums`
//                rows by part. `modes` gives a sequence mode to any of those rows, by the same keys.
//   arrangement  a pattern's name for each bar, grouped in phrases
//   synthLevel   the fader of the three strips that play `sound`
//   key, scale   for the performance pad, so that it plays along in tune
import { MIXER_STRIP_NAMES } from '../../constants/studio.js';
import { KEY_NAMES } from '../../utils/notes.js';
import { createEffectSlot } from '../effectSlot.js';
import { createPattern } from '../pattern.js';
import { loadProgram } from '../program.js';
import { createProject } from '../project.js';
import { newSampleUri } from '../samples.js';
import { recipeFor } from './drumRecipes.js';
import { readChannelRow, readDrumRow } from './notation.js';
import { BACK_ROOM } from './songs/backRoom.js';
import { CORNER_SHOP } from './songs/cornerShop.js';
import { LOW_TIDE } from './songs/lowTide.js';
import { NIGHT_DRIVE } from './songs/nightDrive.js';
import { SERVO_FUNK } from './songs/servoFunk.js';
import { SOUR_CIRCUIT } from './songs/sourCircuit.js';
import { TURBINE_HALL } from './songs/turbineHall.js';
import { UNDERPASS } from './songs/underpass.js';
import { templateProgram } from './sounds.js';

export const SONG_TEMPLATES = [
  NIGHT_DRIVE,
  TURBINE_HALL,
  BACK_ROOM,
  SOUR_CIRCUIT,
  SERVO_FUNK,
  CORNER_SHOP,
  UNDERPASS,
  LOW_TIDE,
];

/** A project that plays the template once its `recipes` have been captured. */
export function projectFromTemplate(template, { name, createId, now }) {
  const { tempo, swing, sound, kit, patterns, arrangement } = template;
  const project = { ...createProject({ name, createId, now }), tempo, swing, mode: 'song' };
  loadProgram(project, templateProgram(sound));
  setMix(project, template);
  Object.assign(project.pads, { key: KEY_NAMES.indexOf(template.key), scale: template.scale });

  const kitPattern = {
    parts: Object.values(kit).map((part) => addDrum(project, part, createId())),
  };
  const patternNames = Object.keys(patterns);
  patternNames.forEach((patternName, slot) => {
    const pattern = createPattern({ id: createId(), index: slot + 1, kitPattern });
    writeRows(pattern, patterns[patternName], Object.keys(kit));
    project.patterns[slot] = { ...pattern, name: patternName };
  });
  arrangement.flat().forEach((patternName, bar) => {
    project.arrangement[bar].patternIndex = patternNames.indexOf(patternName) + 1;
  });
  return project;
}

function setMix(project, { synthLevel, masterEffect }) {
  for (const stripName of ['Synth', 'Sequencer', 'Pad']) {
    project.mixer[MIXER_STRIP_NAMES.indexOf(stripName)].level = synthLevel;
  }
  project.master.effect = createEffectSlot(masterEffect.type, masterEffect);
}

/** Adds a sound's recipe to the project, and returns the fields of a part that plays it. */
function addDrum(project, { sound, ...knobs }, sampleId) {
  const program = templateProgram(sound);
  const sampleUri = newSampleUri(project.id, sampleId);
  project.recipes[sampleUri] = recipeFor(program);
  return { ...knobs, sampleUri, sourceProgramId: program.id };
}

function writeRows({ channels, parts }, { note, knobs = {}, drums = {}, modes = {} }, partNames) {
  const write = (row, key, fields) => Object.assign(row, fields, { mode: modes[key] ?? row.mode });
  if (note) write(channels[0], 'note', readChannelRow('note', note));
  Object.entries(knobs).forEach(([destination, row], at) => {
    write(channels[at + 1], destination, readChannelRow(destination, row));
  });
  for (const [partName, row] of Object.entries(drums)) {
    write(parts[partNames.indexOf(partName)], partName, readDrumRow(row));
  }
}
