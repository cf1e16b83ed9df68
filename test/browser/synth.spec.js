import { levelAtDb, peakDb } from '../audio/measure.js';
import { fundamental, worstAlias } from '../audio/spectrum.js';
import { button, control, expect, openProject, restart, test } from './app.js';
import { pointOn } from './fingers.js';
import { heard } from './listen.js';
import { holdKey, key, showSection, tapAlso } from './synth.js';

const C3_HZ = 130.81;
const E3_HZ = 164.81;

const pitchNear = (hz) => (samples, rate) => fundamental(samples, rate, hz).hz;
const strayToneDb = (samples, rate) => worstAlias(samples, rate, C3_HZ).db;
const harmonicDb = (number) => (samples, rate) => levelAtDb(samples, number * C3_HZ, rate);

test('acceptance 1: a first blank project opens on the synth, with no cables', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No projects yet')).toBeVisible();

  await button(page, 'New project').first().tap();
  await button(page, 'Blank project').tap();
  await key(page, 'C3').waitFor();
  await showSection(page, 'Patch');

  await expect(button(page, / (in|out)put$/)).toHaveCount(47);
  await expect(page.getByTestId(/^cable /)).toHaveCount(0);
});

test('acceptance 6: the Decimator changes a held note, and is there after reopening', async ({
  page,
  fingers,
}) => {
  await openProject(page);
  await showSection(page, 'Effect');
  const finger = await holdKey(page, fingers);
  await expect.poll(heard(page, strayToneDb)).toBeLessThan(-60);

  await tapAlso(fingers, button(page, /^Insert effect: /));
  await tapAlso(fingers, button(page, 'Decimator'));
  await expect.poll(heard(page, strayToneDb)).toBeGreaterThan(-40);
  await expect.poll(heard(page, peakDb)).toBeGreaterThan(-20);

  await finger.lift();
  await restart(page);
  await showSection(page, 'Effect');
  await expect(button(page, 'Insert effect: Decimator')).toBeVisible();
  await holdKey(page, fingers);
  await expect.poll(heard(page, peakDb)).toBeGreaterThan(-20);
  await expect.poll(heard(page, strayToneDb)).toBeGreaterThan(-40);
});

test('acceptance 7: a keyboard of 29 keys is still that after a restart', async ({ page }, {
  project,
}) => {
  const keys = button(page, /^Key [A-G]/);
  await openProject(page);
  await expect(keys).toHaveCount(22);

  if (project.name === 'phone') await button(page, 'Button and keyboard width').tap();
  await button(page, 'Keyboard width: 22 keys').tap();
  await button(page, '29 keys').tap();
  await expect(keys).toHaveCount(29);

  await restart(page);
  await expect(keys).toHaveCount(29);
});

test('a finger that slides along the keys changes the pitch', async ({ page, fingers }) => {
  await openProject(page);
  const finger = await holdKey(page, fingers, 'C3');
  await expect.poll(heard(page, pitchNear(C3_HZ))).toBeCloseTo(C3_HZ, 1);

  await finger.moveTo(await pointOn(key(page, 'E3'), 0.5, 0.85));

  await expect.poll(heard(page, pitchNear(E3_HZ))).toBeCloseTo(E3_HZ, 1);
});

test('a touch that the system cancels ends its note', async ({ page, fingers }) => {
  await openProject(page);
  await holdKey(page, fingers);
  await expect.poll(heard(page, peakDb)).toBeGreaterThan(-20);

  await fingers.cancelAll();

  await expect.poll(heard(page, peakDb)).toBeLessThan(-80);
});

test('a key and two knobs work at once', async ({ page, fingers }) => {
  const [cutoff, peak] = ['cutoff', 'peak'].map((id) => control(page, 'slider', `Low-pass ${id}`));
  await openProject(page);
  await showSection(page, 'Filters');
  await holdKey(page, fingers);
  const onCutoff = await fingers.press(await pointOn(cutoff));
  const onPeak = await fingers.press(await pointOn(peak));

  await onCutoff.moveBy(0, 100);
  await onPeak.moveBy(0, -80);

  await expect(cutoff).toContainText('500 Hz');
  await expect(peak).toContainText('40%');
  await expect.poll(heard(page, harmonicDb(1))).toBeGreaterThan(-25);
  await expect.poll(heard(page, harmonicDb(30))).toBeLessThan(-60);
});

test('a control beside a toast still takes a tap', async ({ page, fingers }) => {
  await openProject(page);
  const pill = await pointOn(button(page, /^Program: /), 0.2);
  await fingers.turn(page.getByRole('slider', { name: 'Wheel' }), 20);
  await page.getByText('Patch the Wheel jack').hover();

  await (await fingers.press(pill)).lift();

  await expect(button(page, /^Load /).first()).toBeVisible();
});
