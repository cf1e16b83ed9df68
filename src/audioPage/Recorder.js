import { FILE_SAMPLE_RATE } from '../constants/studio.js';
import { writePcm } from '../utils/wav.js';
import { createChunk, firstFramesOf } from './chunk.js';

// Short, so that a take which is cut off loses little.
const CHUNK_FRAMES = FILE_SAMPLE_RATE / 4;

/** Collects the live output into chunks. Posting copies a chunk, so one buffer serves for all. */
export class Recorder {
  #port;
  #chunk = createChunk(CHUNK_FRAMES);
  #frames = 0;
  #takeNumber = null;

  constructor(port) {
    this.#port = port;
  }

  start(takeNumber) {
    this.#takeNumber = takeNumber;
    this.#frames = 0;
  }

  add(left, right) {
    if (this.#takeNumber === null) return;
    if (this.#frames + left.length > CHUNK_FRAMES) this.#postChunk(false);
    writePcm(left, right, left.length, this.#chunk, this.#frames);
    this.#frames += left.length;
  }

  stop() {
    if (this.#takeNumber === null) return;
    this.#postChunk(true);
    this.#takeNumber = null;
  }

  #postChunk(isLast) {
    const pcm = firstFramesOf(this.#chunk, this.#frames);
    this.#port.postMessage({ type: 'recorded', takeNumber: this.#takeNumber, pcm, isLast });
    this.#frames = 0;
  }
}
