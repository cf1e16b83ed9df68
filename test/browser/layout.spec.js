import { button, expect, openProject, openTab, test } from './app.js';
import { showSection } from './synth.js';

// 800×344 is what a common Android phone has left above its gesture bar.
const SIZES = [
  [1366, 1024],
  [1180, 820],
  [1024, 768],
  [844, 390],
  [800, 344],
  [667, 375],
  [820, 1180],
  [390, 844],
];

function withLongNames(project) {
  project.name = 'Midnight Wanderings Under The Western Motorway Bridge Mix 22';
  project.program.name = project.name;
}

// Runs in the browser.
function findLayoutFaults() {
  const SLACK = 2;
  const nameOf = (element) => element.ariaLabel;
  const isInList = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowY === 'auto' || isInList(element.parentElement));
  // Black keys lie over white ones, and hints over keys.
  const liesOverOthers = (element) => /^(Key . sharp|Dismiss hint)/.test(nameOf(element));

  const controls = [...document.querySelectorAll('[aria-label]:is(input, [role])')]
    .filter((element) => !element.querySelector('[aria-label]') && !liesOverOthers(element))
    .filter((element) => !element.closest('[aria-hidden=true]') && !isInList(element))
    .map((element) => ({ name: nameOf(element), box: element.getBoundingClientRect() }));

  const isOutside = ({ box }) =>
    Math.max(-box.left, -box.top, box.right - innerWidth, box.bottom - innerHeight) > SLACK;
  const overlap = (one, other) =>
    Math.min(one.right, other.right) - Math.max(one.left, other.left) > SLACK &&
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > SLACK;

  return [
    ...controls.filter(isOutside).map(({ name }) => `${name} is outside the window`),
    ...controls.flatMap(({ name, box }, index) =>
      controls
        .slice(index + 1)
        .filter((other) => overlap(box, other.box))
        .map((other) => `${name} overlaps ${other.name}`)
    ),
  ];
}

async function expectTidy(page, place) {
  await expect(page.getByTestId('being built')).toHaveCount(0);
  await expect.poll(() => page.evaluate(findLayoutFaults), place).toEqual([]);
}

for (const [width, height] of SIZES) {
  test(
    `every tab fits ${width}×${height}, with long names and a failure showing`,
    { tag: '@tablet' },
    async ({ page }) => {
      await page.setViewportSize({ width, height });
      await page.addInitScript(() => delete window.AudioContext);
      await openProject(page, withLongNames);
      await button(page, 'Retry').waitFor();

      await expectTidy(page, 'Synth');
      await showSection(page, 'Patch');
      await expectTidy(page, 'Patch');
      for (const tab of ['Sequencer', 'Drums', 'Mixer', 'Song', 'Pads']) {
        await openTab(page, tab);
        await expectTidy(page, tab);
      }
    }
  );
}
