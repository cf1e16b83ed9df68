export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8190);

/** Where the tested build publishes. A test starts the stand-in or the real server there. */
export const TEST_PLATFORM_PORT = PREVIEW_PORT + 1;
export const TEST_PLATFORM_URL = `http://localhost:${TEST_PLATFORM_PORT}`;
