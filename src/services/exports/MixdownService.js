import { createStore } from 'zustand/vanilla';
import { safeFileName } from '../../utils/fileNames.js';
import { createBouncer } from './bouncer.js';
import { createExportFiles } from './exportFiles.js';
import { createExportPlayer } from './exportPlayer.js';
import { createExportRecords } from './exportRecords.js';
import { createRecorder } from './recorder.js';

const CUT_OFF_UPLOAD = {
  publishState: 'failed',
  errorMessage: 'The app closed before the upload finished.',
};

/** The WAV files made from projects: bouncing, recording, listing, playing and handing over. */
export function createMixdownService({ files, handover, sound, kit, createId }) {
  const loading = createStore(() => ({ isLoaded: false, error: null }));
  const records = createExportRecords();
  const exportFiles = createExportFiles({ files, records, createId });
  const bouncer = createBouncer({ sound, kit, exportFiles, whenLoaded });
  let lastLoad = load();

  async function repairAfterKill(record) {
    try {
      if (record.publishState === 'uploading') await records.update(record.id, CUT_OFF_UPLOAD);
      if (record.isFinished) return;
      if (record.kind === 'liveRecording') await exportFiles.finish(record);
      else await exportFiles.discard(record);
    } catch (error) {
      records.noteProblem(record.projectId, error);
    }
  }

  async function load() {
    loading.setState({ error: null });
    try {
      await records.load();
      await Promise.all(records.all().map(repairAfterKill));
      loading.setState({ isLoaded: true });
    } catch (error) {
      loading.setState({ error });
    }
  }

  // A file begun before the repair would be taken for one that a kill had cut off.
  async function whenLoaded() {
    await lastLoad;
    const { error } = loading.getState();
    if (error) throw error;
  }

  return {
    loading,
    records,
    bouncer,
    recorder: createRecorder({ sound, exportFiles, whenLoaded }),
    player: createExportPlayer({ files, sound }),
    whenLoaded,
    retryLoad: () => (lastLoad = load()),
    remove: exportFiles.discard,

    saveToFiles: ({ fileUri, name }) =>
      handover.saveToFiles({
        path: fileUri,
        name: safeFileName(name, 'wav'),
        mimeType: 'audio/wav',
      }),

    /** For a project that is being deleted. The files go with its folder. */
    async forgetProject(projectId) {
      await bouncer.abandon(projectId);
      await records.removeAllOf(projectId);
    },
  };
}
