import { button, expect, test } from './app.js';
import { launchOptions } from './chromium.js';

test.use({
  launchOptions: {
    ...launchOptions,
    args: ['--autoplay-policy=document-user-activation-required'],
  },
});

test(
  'a browser that holds audio back starts it at the first touch',
  { tag: '@tablet' },
  async ({ page }) => {
    // Chromium counts any script that a test runs as a touch, so the page reports by itself.
    await page.addInitScript(() => {
      const { resume } = AudioContext.prototype;
      AudioContext.prototype.resume = function () {
        setTimeout(() => console.debug(`output ${this.state}`), 500);
        return resume.call(this);
      };
    });
    const held = page.waitForEvent('console', (message) => message.text() === 'output suspended');
    await page.goto('/');
    await held;

    await button(page, 'Sound check').tap();

    await expect(page.getByText('Sound is running')).toBeVisible();
  }
);
