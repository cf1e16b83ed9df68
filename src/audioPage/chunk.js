import { FILE_SAMPLE_RATE } from '../constants/studio.js';

/** Audio travels to the app a quarter of a second at a time. */
export const CHUNK_FRAMES = FILE_SAMPLE_RATE / 4;

export const createChunk = () => new Int16Array(2 * CHUNK_FRAMES);

export const firstFramesOf = (chunk, frames) => chunk.subarray(0, 2 * frames);
