import { produce } from 'immer';
import keyBy from 'lodash/keyBy.js';
import omit from 'lodash/omit.js';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { duplicateProject } from '../../model/duplicateProject.js';
import { UnreadableError } from '../../model/formats/storedFormat.js';
import { copyName, unusedName } from '../../model/names.js';
import { dropUnusedRecipes, projectFolder } from '../../model/samples.js';
import { createAutosave } from './autosave.js';
import * as rows from './projectRows.js';

const now = () => new Date().toISOString();

// They only take up room, and the next sweep tries again.
const warnOfUnusedFiles = (error) => console.warn('Could not delete unused samples', error);

/** The stored projects, and their files. */
export function createProjectService({ files, samples, mixdowns, createId }) {
  const list = createStore(() => ({ summariesById: null, error: null }));
  const autosave = createAutosave(write);

  const summariesById = () => list.getState().summariesById;
  const takenNames = () => Object.values(summariesById()).map(({ name }) => name);

  function showInList(summary) {
    list.setState({ summariesById: { ...summariesById(), [summary.id]: summary } });
  }

  async function read(id) {
    try {
      return autosave.unsavedCopy(id) ?? (await rows.readProject(id));
    } catch (error) {
      if (error instanceof UnreadableError) {
        showInList({ ...summariesById()[id], problem: error.reason });
      }
      throw error;
    }
  }

  async function write(project) {
    await rows.writeProject(project);
    showInList(rows.summarize(project));
  }

  /** The row is written last, so that a project is never listed without its samples. */
  async function add(project, writeSamples) {
    try {
      await writeSamples();
      await write(project);
      return project;
    } catch (error) {
      await files.removeFolder(projectFolder(project.id));
      throw error;
    }
  }

  function saveSoon(project) {
    autosave.saveSoon({ ...project, updatedAt: now() });
  }

  /** Saves the project's last edits at once, and brings its place in the list up to date. */
  function close(id) {
    const edited = autosave.unsavedCopy(id);
    if (edited) showInList(rows.summarize(edited));
    return autosave.saveNow();
  }

  AppState.addEventListener('change', (state) => {
    if (state !== 'active') autosave.saveNow();
  });

  return {
    list,
    saveStatus: autosave.status,
    saveNow: autosave.saveNow,
    saveSoon,
    close,

    async loadList() {
      try {
        const summaries = await rows.readSummaries();
        // No project can be half made at this point, since making one starts from the list.
        await samples.sweepAllBut(summaries.map(({ id }) => id)).catch(warnOfUnusedFiles);
        list.setState({ summariesById: keyBy(summaries, 'id'), error: null });
      } catch (error) {
        list.setState({ error });
      }
    },

    /** `build({ name, createId, now })` makes the project; its recipes are captured here. */
    create(name, build) {
      const project = build({ name: unusedName(name, takenNames()), createId, now: now() });
      return add(project, () => samples.captureAll(project));
    },

    async open(id) {
      const project = produce(await read(id), dropUnusedRecipes);
      // While an edit is unsaved, the stored project may still play a sample that it replaced.
      if (!autosave.unsavedCopy(id)) await samples.sweep(project).catch(warnOfUnusedFiles);
      return project;
    },

    async rename(id, name) {
      saveSoon({ ...(await read(id)), name });
      await close(id);
    },

    async duplicate(id) {
      const original = await read(id);
      const name = copyName(original.name, takenNames());
      const copy = duplicateProject(original, { name, createId, now: now() });
      return add(copy, () => samples.copyAll(id, copy.id));
    },

    /** The row goes last, so that a deletion that was cut short can be made again from the list. */
    async remove(id) {
      await autosave.discard(id);
      await mixdowns.forgetProject(id);
      await files.removeFolder(projectFolder(id));
      await rows.removeProject(id);
      list.setState({ summariesById: omit(summariesById(), id) });
    },
  };
}
