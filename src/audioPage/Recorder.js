import { FILE_SAMPLE_RATE } from '../constants/studio.js';
import { BLOCK_FRAMES } from '../engine/block.js';
import { writePcm } from '../utils/wav.js';
import { createChunk, firstFramesOf } from './chunk.js';

// A quarter of a second in whole blocks: short, so that a take which is cut off loses little.
const CHUNK_FRAMES = BLOCK_FRAMES * Math.floor(FILE_SAMPLE_RATE / 4 / BLOCK_FRAMES);

/** Collects the live output into chunks. Posting copies a message, so one serves for all. */
export class Recorder {
  #port;
  #chunk = createChunk(CHUNK_FRAMES);
  #frames = 0;
  #isRecording = false;
  #message = { type: 'recorded', takeNumber: null, pcm: null, isLast: false };

  constructor(port) {
    this.#port = port;
  }

  start(takeNumber) {
    this.#message.takeNumber = takeNumber;
    this.#frames = 0;
    this.#isRecording = true;
  }

  add(left, right) {
    if (!this.#isRecording) return;
    if (this.#frames + left.length > CHUNK_FRAMES) this.#postChunk();
    writePcm(left, right, left.length, this.#chunk, this.#frames);
    this.#frames += left.length;
  }

  stop() {
    if (!this.#isRecording) return;
    this.#isRecording = false;
    this.#postChunk();
  }

  #postChunk() {
    const isFull = this.#frames === CHUNK_FRAMES;
    this.#message.pcm = isFull ? this.#chunk : firstFramesOf(this.#chunk, this.#frames);
    this.#message.isLast = !this.#isRecording;
    this.#port.postMessage(this.#message);
    this.#frames = 0;
  }
}
