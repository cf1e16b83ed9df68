import { button, expect, openProject, openTab, test } from './app.js';
import { pointOn } from './fingers.js';

test.beforeEach(async ({ page }) => {
  await openProject(page);
  await openTab(page, 'Song');
});

test('acceptance 5: a pattern fits on bar 256, and bar 257 gives the song limit', async ({
  page,
  fingers,
}) => {
  const overview = page.getByTestId('Song overview');
  await button(page, 'Pattern 3, empty').tap();
  await fingers.drag(await pointOn(overview), await pointOn(overview, 0.5, 1));
  await button(page, 'Bar 256: empty').tap();
  await expect(button(page, 'Bar 256: pattern 3')).toBeVisible();

  await button(page, 'Bar 257: past the song limit').tap();

  await expect(page.getByText('Song limit: 256 bars')).toBeVisible();
});

test('a drag along a row places each bar that it passes', async ({ page, fingers }) => {
  const from = await pointOn(button(page, 'Bar 2: empty'));

  await fingers.drag(from, await pointOn(button(page, 'Bar 7: empty')));

  await expect(button(page, /^Bar \d+: pattern 1$/)).toHaveCount(6);
});

test('a swipe up scrolls the timeline and edits nothing', async ({ page, fingers }) => {
  const from = await pointOn(button(page, 'Bar 27: empty'));

  await fingers.drag(from, { x: from.x + 30, y: from.y - 150 });

  await expect(button(page, 'Bar 1: empty')).not.toBeInViewport();
  await expect(button(page, 'Undo')).toBeDisabled();
});
