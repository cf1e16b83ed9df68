import { between, centroidHz, onsets, peakDb } from '../audio/measure.js';
import { button, expect, openProject, openTab, restart, test } from './app.js';
import { pointOn } from './fingers.js';
import { heard, startListening } from './listen.js';
import { holdKey, showSection, socketOf } from './synth.js';

const STEP_SECONDS = 60 / 120 / 4;

const labelled = (page, name) => page.getByLabel(name, { exact: true });
const step = (page, part, number) => labelled(page, `Part ${part} step ${number}`);

async function tapSteps(page, part, numbers) {
  for (const number of numbers) await step(page, part, number).tap();
}

/** What sounds during `action` and for `seconds` after it. Stop first ends any earlier sound. */
async function hear(page, seconds, action) {
  await button(page, 'Stop').last().tap();
  await expect.poll(heard(page, peakDb)).toBeLessThan(-80);
  const { stop } = await startListening(page);
  await action();
  return stop(seconds);
}

async function hearOneBar(page) {
  const sound = await hear(page, 2.5, () => button(page, 'Play').tap());
  await button(page, 'Stop').tap();
  return sound;
}

async function hearKey(page, fingers) {
  const sound = await hear(page, 0.8, () => holdKey(page, fingers, 'C4'));
  await fingers.cancelAll();
  return sound;
}

/** The steps on which the first three hits fall, counting the first as step 1. */
function stepsHit({ left, rate }) {
  const frames = onsets(left).slice(0, 3);
  return frames.map((frame) => 1 + Math.round((frame - frames[0]) / rate / STEP_SECONDS));
}

function brightnessHz({ left, rate }) {
  const start = onsets(left)[0] / rate;
  return centroidHz(between(left, start + 0.02, start + 0.22, rate), rate);
}

test('acceptance 4: Sample and Capture make an empty row active, and its steps play the sound', async ({
  page,
}) => {
  await openProject(page);
  await openTab(page, 'Drums');
  await button(page, 'Part 4: empty').tap();

  await button(page, 'Sample').tap();
  await button(page, 'Capture').tap();
  await tapSteps(page, 4, [1, 4, 11]);

  await expect(page.getByText('Capture a sound')).toHaveCount(5);
  expect(stepsHit(await hearOneBar(page))).toEqual([1, 4, 11]);
});

test(
  'the audition pad plays the recipe, not the working sound',
  { tag: '@tablet' },
  async ({ page }) => {
    await openProject(page, (project) => (project.program.params.volume = 0));
    await openTab(page, 'Drums');
    await button(page, 'Sample').tap();

    const sound = await hear(page, 1, () => button(page, 'Audition').tap());

    expect(peakDb(sound.left)).toBeGreaterThan(-20);
  }
);

test(
  'two fingers slide in steps on two rows at once',
  { tag: '@tablet' },
  async ({ page, fingers }) => {
    await openProject(page);
    await openTab(page, 'Drums');
    await button(page, 'Starter kit').tap();

    const upper = await fingers.press(await pointOn(step(page, 1, 1)));
    const lower = await fingers.press(await pointOn(step(page, 4, 16)));
    await upper.moveTo(await pointOn(step(page, 1, 3)));
    await lower.moveTo(await pointOn(step(page, 4, 13)));

    await expect(page.getByRole('switch', { name: /^Part 1/, checked: true })).toHaveCount(3);
    await expect(page.getByRole('switch', { name: /^Part 4/, checked: true })).toHaveCount(4);
  }
);

test('a sound shaped on the synth becomes a beat that survives a restart', async ({
  page,
  fingers,
}) => {
  test.slow();
  await page.goto('/');
  await button(page, 'New project').tap();
  await button(page, 'Blank project').tap();
  const plainHz = brightnessHz(await hearKey(page, fingers));

  await showSection(page, 'Patch');
  await fingers.drag(
    await socketOf(page, 'White output'),
    await socketOf(page, 'Filter audio input')
  );
  await showSection(page, 'Filters');
  await fingers.turn(labelled(page, 'High-pass cutoff'), 130);
  const shapedHz = brightnessHz(await hearKey(page, fingers));
  expect(shapedHz).toBeGreaterThan(1.5 * plainHz);

  await openTab(page, 'Drums');
  await button(page, 'Part 1: Capture a sound').tap();
  await button(page, 'From Synth').tap();
  await button(page, 'Capture').tap();
  await tapSteps(page, 1, [1, 7, 11]);
  expect(stepsHit(await hearOneBar(page))).toEqual([1, 7, 11]);

  await restart(page);
  const beat = await hearOneBar(page);
  expect(stepsHit(beat)).toEqual([1, 7, 11]);
  expect(Math.abs(brightnessHz(beat) - shapedHz)).toBeLessThan(0.15 * shapedHz);
});
