/** The most frames that any part of the engine is asked to render at once. */
export const BLOCK_FRAMES = 128;

export const createBlock = () => new Float64Array(BLOCK_FRAMES);
