import { INIT_PROGRAM } from '../../src/model/program.js';
import { newSampleUri } from '../../src/model/samples.js';
import { writeProject } from '../../src/services/projects/projectRows.js';
import { blankProject } from '../blankProject.js';
import { createTestParts } from './testParts.js';

/** Puts a blank project in storage, with `fields` in place of its own. */
export async function storeProject(fields) {
  const project = { ...blankProject(), ...fields };
  await writeProject(project);
  return project;
}

/** Stores a project whose first drum part has a sample, and gives the parts that hold its file. */
export async function storeProjectWithSample(parts = createTestParts()) {
  const recipe = { program: INIT_PROGRAM, note: 36, gateSeconds: 0.1 };
  const sampleUri = newSampleUri(blankProject().id, 'kick');
  const project = blankProject((draft) => {
    draft.patterns[0].parts[0].sampleUri = sampleUri;
    draft.recipes[sampleUri] = recipe;
  });
  await parts.files.writeBase64(sampleUri, await parts.sound.capture(recipe, project.tempo));
  await writeProject(project);
  return { parts, project, sampleUri };
}
