import { decode, encode } from 'base64-arraybuffer';
import { createStore } from 'zustand/vanilla';
import { MAX_RECORDING_MINUTES } from '../../constants/mixdownLimits.js';
import { whileAwake } from '../whileAwake.js';
import { BYTES_PER_SECOND } from './exportFiles.js';

const IDLE = { isRecording: false, seconds: 0 };
const MAX_BYTES = MAX_RECORDING_MINUTES * 60 * BYTES_PER_SECOND;

// Audio that is already on its way when a take is told to stop must fit too.
const STOPPING_SECONDS = 1;

/** Counted without decoding, which is slow on Hermes. */
function byteLengthOf(base64) {
  const padding = base64.slice(-2).split('=').length - 1;
  return (base64.length / 4) * 3 - padding;
}

function failWithTakeKept(cause) {
  const message = `The take is kept, and is repaired at the next launch. (${cause.message})`;
  throw new Error(message, { cause });
}

/** Records the studio's output to a file. */
export function createRecorder({ sound, exportFiles, whenLoaded }) {
  const status = createStore(() => IDLE);
  let endTake = null;

  /** Chunks arrive whether or not the disk is ready, and Android may reorder parallel writes. */
  function createChunkQueue(record) {
    let writtenBytes = 0;
    let hasFailed = false;
    let writing = Promise.resolve();

    async function write(pcmBase64) {
      const bytes = Math.min(byteLengthOf(pcmBase64), MAX_BYTES - writtenBytes);
      if (hasFailed || bytes === 0) return;
      const isCut = bytes < byteLengthOf(pcmBase64);
      await exportFiles.append(
        record,
        isCut ? encode(decode(pcmBase64).slice(0, bytes)) : pcmBase64
      );
      writtenBytes += bytes;
      status.setState({ seconds: Math.floor(writtenBytes / BYTES_PER_SECOND) });
      if (writtenBytes === MAX_BYTES) endTake('timeLimit');
      if (!(await exportFiles.hasRoomFor(STOPPING_SECONDS))) endTake('storageFloor');
    }

    function handleFailure(error) {
      hasFailed = true;
      endTake('writeFailure', error.message);
    }

    return {
      add(pcmBase64) {
        writing = writing.then(() => write(pcmBase64)).catch(handleFailure);
      },
      whenWritten: () => writing,
    };
  }

  async function recordUntil(ending, project) {
    await whenLoaded();
    const kind = 'liveRecording';
    const record = await exportFiles.begin({ project, kind, expectedSeconds: STOPPING_SECONDS });
    const queue = createChunkQueue(record);
    try {
      sound.startRecording(queue.add);
    } catch (error) {
      await exportFiles.discard(record);
      throw error;
    }
    const cause = await ending;
    await sound.stopRecording();
    await queue.whenWritten();
    return { ...cause, audioExport: await exportFiles.finish(record).catch(failWithTakeKept) };
  }

  sound.onInterrupted(() => endTake?.('interruption'));

  return {
    status,
    stop: () => endTake?.('user'),

    /**
     * Resolves when the take has ended and is saved, to `{ audioExport, endedBy, detail }`.
     * `audioExport` is null if it ended before any audio came.
     */
    async record(project) {
      if (endTake) throw new Error('A recording is already running');
      const ending = new Promise((resolve) => {
        endTake = (endedBy, detail) => resolve({ endedBy, detail });
      });
      status.setState({ isRecording: true });
      try {
        return await whileAwake(() => recordUntil(ending, project));
      } finally {
        endTake = null;
        status.setState(IDLE);
      }
    },
  };
}
