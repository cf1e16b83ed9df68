import { startRealPlatform } from '../platform/realPlatform.js';
import { startStandInPlatform } from '../platform/standInPlatform.js';
import { TEST_PLATFORM_PORT } from './addresses.js';
import { test as appTest, button, control, expect, openProject } from './app.js';

const running =
  (start) =>
  async ({ baseURL }, provide) => {
    const platform = await start({ port: TEST_PLATFORM_PORT, appOrigin: baseURL });
    await provide(platform);
    await platform.stop();
  };

const test = appTest.extend({
  standIn: running(startStandInPlatform),
  realServer: running(startRealPlatform),
});

async function bouncePattern(page) {
  await openProject(page, (project) => project.patterns[0].channels[0].switches.fill('on'));
  await button(page, 'Export').tap();
  await button(page, 'Bounce pattern').tap();
  await button(page, 'Publish').waitFor();
}

async function typeLogin(page) {
  await button(page, /only my own music/).tap();
  await button(page, 'Sign in to the audio platform').tap();
  await page.getByLabel('Email').fill('artist@example.com');
  await page.getByLabel('Password').fill('ring modulator');
}

test('acceptance 10: offline, Upload is disabled and Publish says "Offline"', async ({
  page,
  context,
  standIn,
}) => {
  await bouncePattern(page);
  await button(page, 'Account').tap();
  await typeLogin(page);
  await button(page, 'Sign in').tap();
  await page.getByText('No songs yet').waitFor();
  await button(page, 'Close').last().tap();
  await context.setOffline(true);

  await button(page, 'Publish').tap();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(button(page, 'Upload')).toBeDisabled();
  expect(standIn.songs).toEqual([]);
});

test('acceptance 11: an upload fails on a 500, and Retry succeeds on a 201', async ({
  page,
  standIn,
}) => {
  await bouncePattern(page);
  await button(page, 'Publish').tap();
  await typeLogin(page);
  await button(page, 'Sign in').tap();
  await page.getByLabel('Title').waitFor();

  standIn.answer = 500;
  await button(page, 'Upload').tap();
  await expect(page.getByRole('alert')).toHaveText(/Upload failed.*The stand-in is out of order/);

  standIn.answer = 201;
  await button(page, 'Retry').tap();
  await expect(button(page, 'Open link')).toBeVisible();
  expect(standIn.songs).toMatchObject([{ title: 'Test', sizeBytes: 352_844 }]);
});

test(
  'a song published to the real server plays from its link',
  { tag: '@tablet' },
  async ({ page, context, realServer }) => {
    await bouncePattern(page);
    await button(page, 'Publish').tap();
    await typeLogin(page);
    await button(page, 'Create an account').tap();
    await page.getByLabel('Artist name').fill('Low Voltage');
    await button(page, 'Create account').tap();
    await page.getByLabel('Title').fill('Sixteen <notes>');
    await button(page, 'Upload').tap();

    const opening = context.waitForEvent('page');
    await button(page, 'Open link').tap();
    const songPage = await opening;

    await expect(control(songPage, 'heading', 'Sixteen <notes>')).toBeVisible();
    expect(songPage.url()).toContain(realServer.url);
    const player = songPage.locator('audio');
    await expect(player).toHaveJSProperty('duration', 2);
    await player.evaluate((audio) => Object.assign(audio, { currentTime: 1 }).play());
    await expect(player).toHaveJSProperty('ended', true);
    expect(await player.evaluate(({ played }) => [played.start(0), played.end(0)])).toEqual([1, 2]);
  }
);
