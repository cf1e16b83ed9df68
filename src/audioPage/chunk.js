// Audio travels to the app in chunks of PCM.

export const createChunk = (frames) => new Int16Array(2 * frames);

export const firstFramesOf = (chunk, frames) => chunk.subarray(0, 2 * frames);
