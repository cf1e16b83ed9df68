import { encode } from 'base64-arraybuffer';
import { STORAGE_FLOOR_BYTES } from '../../constants/mixdownLimits.js';
import { FILE_SAMPLE_RATE } from '../../constants/studio.js';
import { createAudioExport } from '../../model/audioExport.js';
import { BYTES_PER_FRAME, WAV_HEADER_BYTES, wavHeader } from '../../utils/wav.js';

export const BYTES_PER_SECOND = FILE_SAMPLE_RATE * BYTES_PER_FRAME;

/**
 * The life of an export's WAV file. Its record is saved before it and removed after it, so whenever
 * the app is killed, the next launch knows of every file.
 */
export function createExportFiles({ files, records, createId }) {
  const hasRoomFor = async (seconds) =>
    (await files.freeBytes()) - seconds * BYTES_PER_SECOND >= STORAGE_FLOOR_BYTES;

  async function discard(record) {
    await files.remove(record.fileUri);
    await records.remove(record);
  }

  return {
    hasRoomFor,
    discard,
    append: (record, pcmBase64) => files.appendBase64(record.fileUri, pcmBase64),

    async begin({ project, kind, expectedSeconds }) {
      if (!(await hasRoomFor(expectedSeconds))) throw new Error('Not enough storage');
      const others = records.all().filter(({ projectId }) => projectId === project.id);
      const takenNames = others.map(({ name }) => name);
      const now = new Date().toISOString();
      const record = createAudioExport({ id: createId(), project, kind, takenNames, now });
      try {
        await records.save(record);
        await files.writeBase64(record.fileUri, encode(wavHeader(0).buffer));
        return record;
      } catch (error) {
        await discard(record);
        throw error;
      }
    },

    /** Completes the header from what is on disk. A file with no audio is removed and gives null. */
    async finish(record) {
      const sizeBytes = await files.size(record.fileUri);
      const frames = Math.floor((sizeBytes - WAV_HEADER_BYTES) / BYTES_PER_FRAME);
      if (frames <= 0) {
        await discard(record);
        return null;
      }
      await files.overwriteStart(record.fileUri, wavHeader(frames * BYTES_PER_FRAME));
      const durationSec = frames / FILE_SAMPLE_RATE;
      await records.update(record.id, { isFinished: true, sizeBytes, durationSec });
      return records.get(record.id);
    },
  };
}
