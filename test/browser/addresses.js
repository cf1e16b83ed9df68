export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8190);

/** The platform that the tested build publishes to. It exists nowhere: each test routes it. */
export const TEST_PLATFORM_URL = 'http://platform.test';
