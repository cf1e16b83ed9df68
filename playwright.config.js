import { defineConfig } from '@playwright/test';
import { PREVIEW_PORT } from './test/browser/addresses.js';
import { launchOptions } from './test/browser/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  // The tests listen to audio as it is made, so they do not compete for the processor.
  workers: 1,
  timeout: 90000,
  expect: { timeout: 15000 },
  forbidOnly: true,
  reporter: 'list',
  use: { baseURL: `http://localhost:${PREVIEW_PORT}`, hasTouch: true, launchOptions },
  projects: [
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
    { name: 'phone', use: { viewport: { width: 844, height: 390 } }, grepInvert: /@tablet/ },
  ],
  webServer: {
    command: `node dev/exportPreview.js && npx sirv dev/dist --quiet --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    // With PREVIEW_PORT set, a dev server that already runs there is tested instead.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 600000,
  },
});
