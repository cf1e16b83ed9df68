import { peakDb } from '../audio/measure.js';
import { patchedProgram } from '../patchedProgram.js';
import { expect, openProject, test } from './app.js';
import { heard } from './listen.js';
import { holdKey, middleOfCable, showSection, socketOf } from './synth.js';

// With the wheel up, this cable opens the amplifier: a drone with no key down.
const DRONE = ['wheelOut', 'gainIn'];

async function openPatchPanel(page, cables) {
  await openProject(page, (project) => (project.program = patchedProgram(cables, { wheel: 5 })));
  await showSection(page, 'Patch');
}

test('a cable that is dragged in is heard', async ({ page, fingers }) => {
  await openPatchPanel(page);
  await expect.poll(heard(page, peakDb)).toBeLessThan(-80);

  await fingers.drag(await socketOf(page, 'Wheel output'), await socketOf(page, 'Amp gain input'));

  await expect.poll(heard(page, peakDb)).toBeGreaterThan(-20);
});

test('a long press removes a cable, and its sound', async ({ page, fingers }) => {
  await openPatchPanel(page, [DRONE]);
  await expect.poll(heard(page, peakDb)).toBeGreaterThan(-20);

  await fingers.press(await middleOfCable(page, ...DRONE));

  await expect(page.getByTestId(/^cable /)).toHaveCount(0);
  await expect.poll(heard(page, peakDb)).toBeLessThan(-80);
});

test('the scope draws the sound at a jack while another finger plays', async ({
  page,
  fingers,
}) => {
  const traceHeight = () =>
    page.getByTestId('scope trace').evaluate((path) => path.getBBox().height);
  await openPatchPanel(page);
  await fingers.press(await socketOf(page, 'Phones output'));
  await expect.poll(traceHeight).toBeLessThan(1);

  await holdKey(page, fingers);

  await expect.poll(traceHeight).toBeGreaterThan(20);
});
