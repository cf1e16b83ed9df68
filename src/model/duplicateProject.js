import { produce } from 'immer';
import compact from 'lodash/compact.js';
import mapKeys from 'lodash/mapKeys.js';
import { allDrumParts, sampleFolder } from './samples.js';

/** A copy with ids of its own, whose samples have the same names in its own folder. */
export function duplicateProject(original, { name, createId, now }) {
  const id = createId();
  const moved = (sampleUri) => sampleUri.replace(sampleFolder(original.id), sampleFolder(id));
  return produce(original, (copy) => {
    Object.assign(copy, { id, name, createdAt: now, updatedAt: now });
    copy.program.projectId = id;
    copy.recipes = mapKeys(original.recipes, (_, sampleUri) => moved(sampleUri));
    for (const pattern of compact(copy.patterns)) pattern.id = createId();
    for (const part of allDrumParts(copy)) part.sampleUri &&= moved(part.sampleUri);
  });
}
