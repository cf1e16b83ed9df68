// A sampleUri is a path under the app's document folder, because iOS moves that folder when the
// app is updated.
import compact from 'lodash/compact.js';

export const PROJECTS_FOLDER = 'projects';

export const projectFolder = (projectId) => `${PROJECTS_FOLDER}/${projectId}`;

export const sampleFolder = (projectId) => `${projectFolder(projectId)}/samples`;

export const newSampleUri = (projectId, sampleId) => `${sampleFolder(projectId)}/${sampleId}.wav`;

export const allDrumParts = (project) => compact(project.patterns).flatMap(({ parts }) => parts);

export const usedSampleUris = (project) =>
  new Set(compact(allDrumParts(project).map(({ sampleUri }) => sampleUri)));

export function dropUnusedRecipes(project) {
  const used = usedSampleUris(project);
  for (const sampleUri of Object.keys(project.recipes)) {
    if (!used.has(sampleUri)) delete project.recipes[sampleUri];
  }
}
