export const MEGABYTE = 1_000_000;

/** An export never takes free storage below this. */
export const STORAGE_FLOOR_BYTES = 50 * MEGABYTE;
export const MAX_RECORDING_MINUTES = 60;
export const MAX_TAIL_SECONDS = 10;

// The server's limits that the app states before it sends anything. A test keeps them equal.
export const MAX_SONG_BYTES = 250 * MEGABYTE;
export const MAX_TITLE_LENGTH = 100;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MIN_PASSWORD_LENGTH = 8;
