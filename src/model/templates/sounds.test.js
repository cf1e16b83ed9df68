import difference from 'lodash/difference.js';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import { patternOf, writeDrum } from '../../../test/audio/compose.js';
import { between, centroidHz, onsets, peakDb } from '../../../test/audio/measure.js';
import { openRig, renderBounce, renderNote } from '../../../test/audio/rig.js';
import { distanceDb, outlineOf } from '../../../test/audio/soundDistance.js';
import { blankProject } from '../../../test/blankProject.js';
import { CONTROL_IDS } from '../../constants/controls.js';
import { EFFECTS } from '../../constants/effects.js';
import { JACKS } from '../../constants/jacks.js';
import { captureDrum } from '../../engine/capture.js';
import { programSchema } from '../formats/programSchema.js';
import { loadProgram } from '../program.js';
import { recipeFor } from './drumRecipes.js';
import {
  controlValuesOf,
  PROGRAM_CATEGORIES,
  SOUNDS_BY_CATEGORY,
  TEMPLATE_PROGRAMS,
  templateProgram,
} from './sounds.js';

const SOUNDS = Object.values(SOUNDS_BY_CATEGORY).flat();

const middleC = memoize((program) => renderNote(program));
const inCategory = (wanted) => TEMPLATE_PROGRAMS.filter(({ category }) => category === wanted);

test('there are at least 60 sounds', () => {
  expect(TEMPLATE_PROGRAMS.length).toBeGreaterThanOrEqual(60);
});

test('at least 16 are drums', () => {
  expect(inCategory('Drums').length).toBeGreaterThanOrEqual(16);
});

test.each(PROGRAM_CATEGORIES)('%s has at least six', (category) => {
  expect(inCategory(category).length).toBeGreaterThanOrEqual(6);
});

test('at least half use cables', () => {
  const patched = TEMPLATE_PROGRAMS.filter(({ cables }) => cables.length > 0);

  expect(patched.length).toBeGreaterThanOrEqual(TEMPLATE_PROGRAMS.length / 2);
});

test.each(['name', 'description'])('each has a %s of its own', (field) => {
  const values = TEMPLATE_PROGRAMS.map((program) => program[field]);

  expect(uniq(values)).toEqual(values);
});

test('they set only controls that exist', () => {
  const ids = SOUNDS.flatMap((sound) => Object.keys(controlValuesOf(sound)));

  expect(difference(ids, CONTROL_IDS)).toEqual([]);
});

test('they set only knobs that their effect has', () => {
  const strayKnobs = ({ type, ...knobs }) =>
    difference(Object.keys(knobs), Object.keys(EFFECTS[type].knobs));

  expect(SOUNDS.flatMap(({ effect }) => (effect ? strayKnobs(effect) : []))).toEqual([]);
});

test('no cable goes to a jack whose depth knobs are all at zero', () => {
  const hasIdleCable = ({ cables, params }) =>
    cables
      .map(({ toJack }) => JACKS[toJack].depthControls)
      .some((ids) => ids.length > 0 && ids.every((id) => params[id] === 0));

  expect(TEMPLATE_PROGRAMS.filter(hasIdleCable)).toEqual([]);
});

describe.each(TEMPLATE_PROGRAMS)('$name', (program) => {
  test('has values in range, and cables from outputs to inputs', () => {
    expect(programSchema.parse(program)).toEqual(program);
  });

  test('peaks between -18 and -3 dBFS', () => {
    const level = Math.max(...Object.values(middleC(program)).map(peakDb));

    expect(level).toBeGreaterThan(-18);
    expect(level).toBeLessThan(-3);
  });
});

test('the spectrograms of every two sounds are at least 5 dB apart', () => {
  const outlined = TEMPLATE_PROGRAMS.map((program) => ({
    name: program.name,
    outline: outlineOf(middleC(program).left),
  }));

  const alike = outlined.flatMap((one, index) =>
    outlined
      .slice(index + 1)
      .filter((other) => distanceDb(one.outline, other.outline) < 5)
      .map((other) => `${one.name} and ${other.name}`)
  );

  expect(alike).toEqual([]);
});

test.each(['Punch kick', 'Snare'])('Drum follower sounds once for each hit of %s', (name) => {
  const samples = { drum: captureDrum(recipeFor(templateProgram(name)), 120) };
  const project = blankProject((draft) => {
    loadProgram(draft, templateProgram('Drum follower'));
    writeDrum(patternOf(draft), 0, 'x...x...x', { sampleUri: 'drum', volume: 0.5 });
    draft.mixer[1].mute = true;
  });

  const { left } = renderBounce(project, { samples, kind: 'patternBounce' });

  expect(onsets(left, { quietFrames: 4410 })).toHaveLength(3);
});

test('Step chopper brightens a held key for the first half of a step', () => {
  const rig = openRig(
    blankProject((draft) => {
      loadProgram(draft, templateProgram('Step chopper'));
      draft.tempo = 30;
    })
  );
  rig.engine.noteOn('keyboard', 60, 1);

  const { left } = rig.play(0.5);

  expect(centroidHz(between(left, 0.1, 0.25))).toBeGreaterThan(
    1.3 * centroidHz(between(left, 0.35, 0.5))
  );
});
