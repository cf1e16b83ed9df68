import { button, expect, openProject, test } from './app.js';

test('a tap outside a sheet closes it', { tag: '@tablet' }, async ({ page }) => {
  await openProject(page);
  await button(page, 'Export').tap();
  await button(page, 'Close').waitFor();

  await page.touchscreen.tap(4, 400);

  await expect(button(page, 'Close')).toBeHidden();
});
