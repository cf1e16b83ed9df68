import { test as playwrightTest, expect } from '@playwright/test';
import { projectFormat } from '../../src/model/formats/projectFormat.js';
import { blankProject } from '../blankProject.js';
import { createFingers } from './fingers.js';
import { tapAudio } from './listen.js';

const PAST_AUTOSAVE_MS = 2500;
const TAPPED_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox'];

export { expect };

/** Playwright's `test`, with `fingers`. An uncaught error in the app fails it. */
export const test = playwrightTest.extend({
  fingers: async ({ page }, provide) => provide(await createFingers(page)),

  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await tapAudio(page);
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export const control = (page, role, name) => page.getByRole(role, { name, exact: true });

/** Anything that is tapped, whatever its role. */
export const button = (page, name) =>
  TAPPED_ROLES.map((role) => control(page, role, name)).reduce((one, other) => one.or(other));

export const whenBuilt = (page) => expect(page.getByTestId('being built')).toHaveCount(0);

export async function openTab(page, name) {
  await button(page.getByRole('tablist'), name).tap();
  await whenBuilt(page);
}

/** Starts the app with one stored project, blank but for `edit`, and opens it. */
export async function openProject(page, edit) {
  const project = blankProject(edit);
  await page.addInitScript(
    ([key, text]) => {
      if (window === window.top && localStorage.length === 0) localStorage.setItem(key, text);
    },
    [`project:${project.id}`, projectFormat.write(project)]
  );
  await page.goto('/');
  await button(page, `Open ${project.name}`).tap();
  await button(page, 'Play').waitFor();
  await whenBuilt(page);
}

/** Lets autosave run, starts the app afresh and opens the latest project. */
export async function restart(page) {
  await page.waitForTimeout(PAST_AUTOSAVE_MS);
  await page.reload();
  await button(page, /^Open /)
    .first()
    .tap();
  await button(page, 'Play').waitFor();
  await whenBuilt(page);
}
