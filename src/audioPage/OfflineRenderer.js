import { FILE_SAMPLE_RATE } from '../constants/studio.js';
import { Bounce } from '../engine/Bounce.js';
import { captureDrum } from '../engine/capture.js';
import { encodeWav } from '../utils/wav.js';
import { createChunk, firstFramesOf } from './chunk.js';
import { toBase64 } from './toBase64.js';

// Each chunk waits its turn on the app's thread and the disk. Short ones take longer over that than
// over being rendered. The app joins chunks as base64, so their bytes must divide by three.
const CHUNK_FRAMES = 2 * FILE_SAMPLE_RATE;

/** Enough to keep rendering while the app writes, and few enough to keep memory flat. */
export const CHUNKS_IN_FLIGHT = 5;

/** Renders captures and bounces as fast as it can, and answers on `port`. */
export class OfflineRenderer {
  #port;
  #samples = new Map();
  #bounces = new Map();
  #chunk = createChunk(CHUNK_FRAMES);

  #handlers = {
    setSample: ({ sampleUri, pcm }) => {
      if (pcm) this.#samples.set(sampleUri, pcm);
      else this.#samples.delete(sampleUri);
    },
    capture: ({ id, recipe, tempo }) => {
      const pcm = captureDrum(recipe, tempo);
      const value = pcm && toBase64(new Uint8Array(encodeWav(pcm)));
      this.#port.postMessage({ type: 'answer', id, value });
    },
    bounce: ({ id, project, kind, includeTail }) => {
      this.#bounces.set(id, new Bounce({ project, samples: this.#samples, kind, includeTail }));
      for (let count = 0; count < CHUNKS_IN_FLIGHT; count++) this.#renderChunk(id);
    },
    chunkTaken: ({ id }) => this.#renderChunk(id),
    cancel: ({ id }) => this.#bounces.delete(id),
  };

  constructor(port) {
    this.#port = port;
  }

  receive(message) {
    try {
      this.#handlers[message.type](message);
    } catch (error) {
      this.#port.postMessage({ type: 'refusal', id: message.id, reason: error.message });
    }
  }

  #renderChunk(id) {
    const bounce = this.#bounces.get(id);
    if (!bounce) return;
    const frames = bounce.render(this.#chunk);
    if (frames === 0) {
      this.#bounces.delete(id);
      this.#port.postMessage({ type: 'answer', id });
      return;
    }
    const pcmBase64 = toBase64(firstFramesOf(this.#chunk, frames));
    this.#port.postMessage({ type: 'chunk', id, pcmBase64, progress: bounce.progress });
  }
}
