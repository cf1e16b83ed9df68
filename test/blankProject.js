import { produce } from 'immer';
import { createProject } from '../src/model/project.js';

/** Makes ids that look like uuids and are the same on every run. */
export function createIdCounter(first = 1) {
  let next = first;
  return () => `00000000-0000-4000-8000-${String(next++).padStart(12, '0')}`;
}

/** A blank project, changed by `edit` as the app would change it. */
export function blankProject(edit = () => {}) {
  const now = '2027-01-01T12:00:00.000Z';
  const project = createProject({ name: 'Test', createId: createIdCounter(), now });
  return produce(project, (draft) => {
    edit(draft);
  });
}
