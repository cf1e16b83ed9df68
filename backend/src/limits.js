export const MEGABYTE = 1_000_000;

export const MAX_SONG_BYTES = 250 * MEGABYTE;
export const MAX_TITLE_LENGTH = 100;
export const MAX_DESCRIPTION_LENGTH = 2000;

/** The most that an upload's text fields and part headers add to the size of its file. */
export const MAX_FORM_BYTES = 64_000;

export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const SESSION_DAYS = 30;

export const RATE_LIMITS = {
  registrationsPerAddress: { max: 30, timeWindow: '1 hour' },
  signInsPerAddress: { max: 30, timeWindow: '1 minute' },
  wrongPasswordsPerEmail: { max: 10, timeWindow: '5 minutes' },
};

export const SONGS_PER_PAGE = 50;
