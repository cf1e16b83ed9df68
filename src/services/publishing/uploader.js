import { createStore } from 'zustand/vanilla';
import { whileAwake } from '../whileAwake.js';

const FILE_PART = { name: 'song.wav', type: 'audio/wav' };

/** Sends exports to the platform, and keeps the outcome in each one's record. */
export function createUploader({ client, account, records, files }) {
  const percentById = createStore(() => ({}));
  const controllers = new Map();

  async function send({ id, fileUri, songDetails }, signal) {
    const onProgress = (progress) => percentById.setState({ [id]: Math.floor(progress * 100) });
    // A phone reports a file that it cannot open as a network error.
    if (!(await files.exists(fileUri))) throw new Error("This export's file is missing.");
    const file = await files.formPart(fileUri, FILE_PART);
    return account.withToken((token) =>
      client.upload(token, { details: songDetails, file, retryKey: id, signal, onProgress })
    );
  }

  // An export can be deleted, alone or with its project, while it is being sent.
  records.store.subscribe(({ byId }) => {
    for (const [id, controller] of controllers) if (!(id in byId)) controller.abort();
  });

  return {
    percentById,
    cancel: (id) => controllers.get(id)?.abort(),
    cancelAll: () => controllers.forEach((controller) => controller.abort()),

    async upload(id, songDetails) {
      if (controllers.has(id)) return;
      const controller = new AbortController();
      const stateIfCancelled = records.get(id).remoteUrl ? 'published' : 'none';
      controllers.set(id, controller);
      percentById.setState({ [id]: 0 });
      try {
        await records.update(id, { songDetails, publishState: 'uploading', errorMessage: null });
        const { url } = await whileAwake(() => send(records.get(id), controller.signal));
        await records.update(id, {
          publishState: 'published',
          remoteUrl: url,
          publishedDetails: songDetails,
        });
      } catch (error) {
        const failure = { publishState: 'failed', errorMessage: error.message };
        const wasCancelled = controller.signal.aborted;
        await records.update(id, wasCancelled ? { publishState: stateIfCancelled } : failure);
      } finally {
        controllers.delete(id);
      }
    },
  };
}
