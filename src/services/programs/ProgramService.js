import reject from 'lodash/reject.js';
import { createStore } from 'zustand/vanilla';
import { packProgram, unpackProgram } from '../../model/programFile/programArchive.js';
import { recipeFor } from '../../model/templates/drumRecipes.js';
import { userCopyOf } from '../../model/userPrograms.js';
import { safeFileName } from '../../utils/fileNames.js';
import * as rows from './programRows.js';

// Each export replaces the one before, so they never pile up.
const EXPORT_PATH = 'programs/export.zip';
const PREVIEW_GATE_SECONDS = 1.25;

function previewRecipeFor(program) {
  const hit = recipeFor(program);
  return program.category === 'Drums' ? hit : { ...hit, gateSeconds: PREVIEW_GATE_SECONDS };
}

/** The user's programs, and their files. `library` changes only once storage has taken a write. */
export function createProgramService({ files, handover, sound, createId }) {
  const library = createStore(() => ({ programs: [], unreadable: [], error: null }));
  const programs = () => library.getState().programs;

  async function load() {
    try {
      library.setState({ ...(await rows.readPrograms()), error: null });
    } catch (error) {
      library.setState({ error });
    }
  }

  async function save(program) {
    const entry = { ...program, projectId: null };
    await rows.writeProgram(entry);
    library.setState({ programs: [...reject(programs(), { id: entry.id }), entry] });
    return entry;
  }

  function saveAs(program, { name, category }) {
    return save(userCopyOf(program, { id: createId(), name, category }, programs()));
  }

  load();

  return {
    library,
    load,
    save,
    saveAs,

    async remove(id) {
      await rows.removeProgram(id);
      library.setState(({ unreadable }) => ({
        programs: reject(programs(), { id }),
        unreadable: reject(unreadable, { id }),
      }));
    },

    /** Makes a program's file, for `saveToFiles`. */
    async pack(program, tempo) {
      const preview = await sound.capture(previewRecipeFor(program), tempo);
      await files.writeBase64(EXPORT_PATH, await packProgram(program, preview));
      return {
        name: safeFileName(program.name, 'zip'),
        sizeBytes: await files.size(EXPORT_PATH),
        hasPreview: preview !== null,
      };
    },

    saveToFiles: ({ name }) =>
      handover.saveToFiles({ path: EXPORT_PATH, name, mimeType: 'application/zip' }),

    /** Adds the program in a file that the user picks. Gives its entry, or null if none is picked. */
    async importFile() {
      const file = await handover.pickFile();
      if (file === null) return null;
      const program = await unpackProgram(file);
      return saveAs(program, { name: program.name, category: program.category });
    },
  };
}
