import { DRONE, setSound } from '../audio/compose.js';
import { peakDb } from '../audio/measure.js';
import { button, expect, openProject, test } from './app.js';
import { listen, waitForSound } from './listen.js';

const withDrone = (project) =>
  setSound(project, { ...DRONE, name: 'Drone', category: 'Drone', description: '' });

const loudnessDb = async (page) => peakDb((await listen(page, 0.5)).left);

/** Does `action` to a running app, and waits until a new engine feeds the speakers. */
async function replaceEngineBy(page, action) {
  await waitForSound(page);
  const oldFeed = await page.evaluateHandle(() => window.speakerFeed);
  await action();
  await page.waitForFunction((feed) => window.speakerFeed !== feed, oldFeed);
}

// React Native for the web reads the app's state from the document.
const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test.describe('sound', { tag: '@tablet' }, () => {
  test('comes back with the project after its clock freezes', async ({ page }) => {
    await openProject(page, withDrone);

    await replaceEngineBy(page, () =>
      page.evaluate(() => {
        const { context } = window.speakerFeed.node;
        context.resume = () => new Promise(() => {});
        return context.suspend();
      })
    );

    expect(await loudnessDb(page)).toBeGreaterThan(-30);
  });

  test('comes back with the project after its page dies without a word', async ({ page }) => {
    await openProject(page, withDrone);

    await replaceEngineBy(page, () =>
      page.locator('iframe').evaluate((frame) => (frame.srcdoc = ''))
    );

    expect(await loudnessDb(page)).toBeGreaterThan(-30);
  });

  test('stops in the background, and plays again on Play', async ({ page }) => {
    await openProject(page, withDrone);
    await waitForSound(page);
    await setVisibility(page, 'hidden');
    await page.waitForFunction(() => window.speakerFeed.node.context.state === 'suspended');
    await setVisibility(page, 'visible');
    await listen(page, 0.1);
    expect(await loudnessDb(page)).toBe(-Infinity);

    await button(page, 'Play').tap();

    expect(await loudnessDb(page)).toBeGreaterThan(-30);
  });

  test('that cannot start says why, and starts on Retry', async ({ page }) => {
    await page.addInitScript(() => {
      if (top.hasAudioDevice) return;
      window.AudioContext = function () {
        throw new Error('No audio device');
      };
    });
    await openProject(page, withDrone);
    await expect(page.getByText('Sound could not start: No audio device')).toBeVisible();
    await page.evaluate(() => (window.hasAudioDevice = true));

    await button(page, 'Retry').tap();

    expect(await loudnessDb(page)).toBeGreaterThan(-30);
  });

  test('is measured by Sound check', async ({ page }) => {
    await openProject(page, withDrone);

    await button(page, 'Sound check').tap();

    await expect(page.getByLabel('Sample rate: 44.1 kHz')).toBeVisible();
    await expect(page.getByLabel(/^(Output latency|Round trip|Load): \d+/)).toHaveCount(3);
  });

  test('gets a larger buffer from the switch in Sound check', async ({ page }) => {
    const bufferSeconds = () => page.evaluate(() => window.speakerFeed.node.context.baseLatency);
    await page.goto('/');
    await button(page, 'Sound check').tap();
    await waitForSound(page);
    const usualSeconds = await bufferSeconds();

    await replaceEngineBy(page, () => button(page, 'Larger buffer').tap());

    expect(await bufferSeconds()).toBeGreaterThan(usualSeconds);
  });
});
