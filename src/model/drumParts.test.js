import { blankProject } from '../../test/blankProject.js';
import { placeSample, recipeOfPart, spreadStep } from './drumParts.js';
import { isPartHeard, selectPattern } from './pattern.js';
import { STARTING_RECIPES } from './templates/drumRecipes.js';

const [KICK, SNARE] = STARTING_RECIPES;

/** A project with one pattern for each of part 1's `sampleUris`, after a capture in the first. */
function afterCapture(sampleUris, options) {
  return blankProject((project) => {
    sampleUris.forEach((sampleUri, slot) => {
      selectPattern(project, slot + 1, `pattern-${slot}`);
      project.patterns[slot].parts[0].sampleUri = sampleUri;
      if (sampleUri) project.recipes[sampleUri] = KICK;
    });
    selectPattern(project, 1);
    placeSample(project, { row: 0, sampleUri: 'new', recipe: SNARE, ...options });
  });
}

const firstPartSamples = ({ patterns }) =>
  patterns.filter(Boolean).map(({ parts }) => parts[0].sampleUri);

describe('a capture', () => {
  test('changes this pattern, and leaves another pattern its sound', () => {
    expect(firstPartSamples(afterCapture(['old', 'old']))).toEqual(['new', 'old']);
  });

  test('fills the part wherever it is empty', () => {
    expect(firstPartSamples(afterCapture(['old', null]))).toEqual(['new', 'new']);
  });

  test('fills the part wherever its sample is missing', () => {
    const project = afterCapture(['lost', 'lost', 'old'], { missingUris: ['lost'] });
    expect(firstPartSamples(project)).toEqual(['new', 'new', 'old']);
  });

  test('for all patterns replaces the part everywhere', () => {
    const project = afterCapture(['old', 'other'], { forAllPatterns: true });
    expect(firstPartSamples(project)).toEqual(['new', 'new']);
  });

  test('leaves the other parts alone', () => {
    expect(afterCapture([null]).patterns[0].parts[1].sampleUri).toBeNull();
  });

  test('notes the program that it came from', () => {
    expect(afterCapture([null]).patterns[0].parts[0].sourceProgramId).toBe(SNARE.program.id);
  });

  test('drops a recipe that no part uses any more', () => {
    expect(Object.keys(afterCapture(['old']).recipes)).toEqual(['new']);
  });
});

test('a pattern opened for the first time takes the kit, with no steps on', () => {
  const { patterns } = blankProject((project) => {
    placeSample(project, { row: 0, sampleUri: 'kick', recipe: KICK });
    project.patterns[0].parts[0].steps.fill(true);
    selectPattern(project, 2, 'second');
  });
  expect(patterns[1].parts[0]).toMatchObject({ sampleUri: 'kick', steps: Array(16).fill(false) });
});

test('a part’s recipe is the one that it last captured', () => {
  expect(recipeOfPart(afterCapture([null]), 0)).toBe(SNARE);
});

test('an empty part’s recipe is the starting one of its row', () => {
  expect(recipeOfPart(blankProject(), 2).program.name).toBe('Clap');
});

test.each([
  ['is heard by default', [{}, {}], true],
  ['is silenced by its mute', [{ mute: true }, {}], false],
  ['is silenced by another’s solo', [{}, { solo: true }], false],
  ['is heard among other solos', [{ solo: true }, { solo: true }], true],
  ['is silenced by its mute even in solo', [{ mute: true, solo: true }, {}], false],
])('a part %s', (_, parts, isHeard) => {
  expect(isPartHeard({ parts }, 0)).toBe(isHeard);
});

test('a step spreads leftwards too', () => {
  const part = { steps: [false, false, false, true, false] };
  spreadStep(part, 3, 1);
  expect(part.steps).toEqual([false, true, true, true, false]);
});
