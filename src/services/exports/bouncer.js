import throttle from 'lodash/throttle.js';
import { createStore } from 'zustand/vanilla';
import { MAX_TAIL_SECONDS } from '../../constants/mixdownLimits.js';
import { bounceLength } from '../../model/audioExport.js';
import { usedSampleUris } from '../../model/samples.js';
import { whileAwake } from '../whileAwake.js';

const IDLE = { isBouncing: false, percent: 0 };
const PROGRESS_INTERVAL_MS = 100;

/** Renders a song or a pattern to a file, one bounce at a time. */
export function createBouncer({ sound, kit, exportFiles, whenLoaded }) {
  const status = createStore(() => IDLE);
  let job = null;

  async function render({ project, kind, includeTail }, signal) {
    await Promise.all([whenLoaded(), kit.whenLoaded()]);
    const tailSeconds = includeTail ? MAX_TAIL_SECONDS : 0;
    const expectedSeconds = bounceLength(project, kind).seconds + tailSeconds;
    const record = await exportFiles.begin({ project, kind, expectedSeconds });

    // Chunks come faster than a screen can be drawn, and the next one waits while it is.
    const show = (progress) => status.setState({ percent: Math.floor(progress * 100) });
    const showNowAndThen = throttle(show, PROGRESS_INTERVAL_MS, { trailing: false });

    async function onChunk(pcmBase64, progress) {
      await exportFiles.append(record, pcmBase64);
      showNowAndThen(progress);
    }

    try {
      await sound.bounce({ project, kind, includeTail, signal, onChunk });
      return await exportFiles.finish(record);
    } catch (error) {
      await exportFiles.discard(record);
      if (signal.aborted) return null;
      throw error;
    }
  }

  return {
    status,
    cancel: () => job?.controller.abort(),

    /** `request` is `{ project, kind, includeTail }`. Gives the export, or null if cancelled. */
    async bounce(request) {
      if (job) throw new Error('Another bounce is still running');
      const controller = new AbortController();
      status.setState({ isBouncing: true });
      kit.setBounceSamples(usedSampleUris(request.project));
      const outcome = whileAwake(() => render(request, controller.signal));
      job = { projectId: request.project.id, controller, outcome };
      try {
        return await outcome;
      } finally {
        job = null;
        kit.setBounceSamples([]);
        status.setState(IDLE);
      }
    },

    /** Cancels a bounce of this project, and waits until it writes no more. */
    async abandon(projectId) {
      if (job?.projectId !== projectId) return;
      job.controller.abort();
      await Promise.allSettled([job.outcome]);
    },
  };
}
