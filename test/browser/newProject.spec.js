import { peakDb, rmsDb } from '../audio/measure.js';
import { button, expect, test } from './app.js';
import { listen } from './listen.js';

test('a project made from a template plays its song at a healthy level', async ({ page }) => {
  await page.goto('/');
  await button(page, 'New project').tap();
  await button(page, 'Night drive').tap();

  await button(page, 'Play').tap();

  const { left } = await listen(page, 2);
  expect(rmsDb(left)).toBeGreaterThan(-30);
  expect(peakDb(left)).toBeLessThan(-2);
});

test('a template’s kit is heard', { tag: '@tablet' }, async ({ page }) => {
  await page.goto('/');
  await button(page, 'New project').tap();
  // Its first bar, which lasts 2.7 s, has only drum parts.
  await button(page, 'Corner shop').tap();

  await button(page, 'Play').tap();

  expect(peakDb((await listen(page, 1)).left)).toBeGreaterThan(-24);
});
