import compact from 'lodash/compact.js';
import { editedPattern } from './pattern.js';
import { dropUnusedRecipes } from './samples.js';
import { STARTING_RECIPES } from './templates/drumRecipes.js';

export const partName = (row) => `Part ${row + 1}`;

export const editedPart = (project, row) => editedPattern(project).parts[row];

export const isPartEmpty = (project, row) => editedPart(project, row).sampleUri === null;

/** Makes every step from `firstStep` to `lastStep`, in either direction, like the first. */
export function spreadStep({ steps }, firstStep, lastStep) {
  steps.fill(steps[firstStep], Math.min(firstStep, lastStep), Math.max(firstStep, lastStep) + 1);
}

/** How the part's sample was made, or a fitting drum if it has none. */
export const recipeOfPart = (project, row) =>
  project.recipes[editedPart(project, row).sampleUri] ?? STARTING_RECIPES[row];

/**
 * Gives a new sample to the edited pattern's part, and to that part of each other pattern that has
 * nothing to play there, or of every pattern if it is `forAllPatterns`.
 */
export function placeSample(project, { row, sampleUri, recipe, forAllPatterns, missingUris = [] }) {
  const ownPart = editedPart(project, row);
  for (const { parts } of compact(project.patterns)) {
    const part = parts[row];
    const hasNoSound = part.sampleUri === null || missingUris.includes(part.sampleUri);
    if (forAllPatterns || hasNoSound || part === ownPart) {
      Object.assign(part, { sampleUri, sourceProgramId: recipe.program.id });
    }
  }
  project.recipes[sampleUri] = recipe;
  dropUnusedRecipes(project);
}
