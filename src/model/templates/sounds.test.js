import difference from 'lodash/difference.js';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import { peakDb } from '../../../test/audio/measure.js';
import { renderNote } from '../../../test/audio/rig.js';
import { distanceDb, outlineOf } from '../../../test/audio/soundDistance.js';
import { CONTROL_IDS } from '../../constants/controls.js';
import { EFFECTS } from '../../constants/effects.js';
import { JACKS } from '../../constants/jacks.js';
import { programSchema } from '../formats/programSchema.js';
import {
  controlValuesOf,
  PROGRAM_CATEGORIES,
  SOUNDS_BY_CATEGORY,
  TEMPLATE_PROGRAMS,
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
