import { decode } from 'base64-arraybuffer';
import difference from 'lodash/difference.js';
import { outlineOf } from '../../model/sampleOutline.js';
import {
  newSampleUri,
  PROJECTS_FOLDER,
  sampleFolder,
  usedSampleUris,
} from '../../model/samples.js';
import { decodeWav } from '../../utils/wav.js';

/** The drum samples' files. */
export function createSampleService({ files, sound, createId }) {
  const outlines = new Map();

  async function captureTo(sampleUri, recipe, tempo) {
    const wavBase64 = await sound.capture(recipe, tempo);
    if (wavBase64 === null) return null;
    await files.writeBase64(sampleUri, wavBase64);
    return sampleUri;
  }

  return {
    /** Renders a recipe to a new file. Gives its sampleUri, or null if the recipe is silent. */
    capture: (project, recipe) =>
      captureTo(newSampleUri(project.id, createId()), recipe, project.tempo),

    /** Each file is written while the next is rendered. A failure waits until none is being written. */
    async captureAll({ recipes, tempo }) {
      const captures = Object.entries(recipes).map(([uri, recipe]) =>
        captureTo(uri, recipe, tempo)
      );
      await Promise.allSettled(captures);
      await Promise.all(captures);
    },

    /** A sample's file never changes, so it is decoded for its picture only once. */
    async readOutline(sampleUri) {
      if (!outlines.has(sampleUri)) {
        outlines.set(sampleUri, outlineOf(decodeWav(decode(await files.readBase64(sampleUri)))));
      }
      return outlines.get(sampleUri);
    },

    async copyAll(fromProjectId, toProjectId) {
      const [from, to] = [fromProjectId, toProjectId].map(sampleFolder);
      for (const name of await files.list(from)) {
        await files.copy(`${from}/${name}`, `${to}/${name}`);
      }
    },

    /** Deletes the files that no part plays. Undo needs them, so this waits for the next opening. */
    async sweep(project) {
      const folder = sampleFolder(project.id);
      const used = usedSampleUris(project);
      for (const name of await files.list(folder)) {
        if (!used.has(`${folder}/${name}`)) await files.remove(`${folder}/${name}`);
      }
    },

    /** A kill while a project is made, or a capture that outlives one, leaves ownerless samples. */
    async sweepAllBut(projectIds) {
      for (const id of difference(await files.list(PROJECTS_FOLDER), projectIds)) {
        await files.removeFolder(sampleFolder(id));
      }
    },
  };
}
