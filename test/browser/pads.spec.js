import { noteName } from '../../src/utils/notes.js';
import { noteHeard } from '../audio/hear.js';
import { centroidHz, peak } from '../audio/measure.js';
import { button, control, expect, openProject, openTab, test } from './app.js';
import { pointOn } from './fingers.js';
import { heard, listen, waitForSound } from './listen.js';

const STOPS_ACROSS_THE_PAD = 15;
const SETTLE_SECONDS = 0.2;

const notePad = (page) => control(page, 'slider', 'Performance pad');

async function holdNote(page, fingers, across = 0.5) {
  const finger = await fingers.press(await pointOn(notePad(page), across, 0.1));
  await expect.poll(heard(page, peak)).toBeGreaterThan(0.05);
  return finger;
}

test.beforeEach(async ({ page }) => {
  await openProject(page, (project) => (project.pads.scale = 'chromatic'));
  await openTab(page, 'Pads');
  await waitForSound(page);
});

test('acceptance 8: a drag in D minor pentatonic sounds only notes of that scale', async ({
  page,
  fingers,
}, { project }) => {
  if (project.name === 'phone') await button(page, 'Key: C').tap();
  await button(page, 'D').tap();
  await button(page, 'Scale: Chromatic').tap();
  await button(page, 'Minor pentatonic').tap();

  const names = new Set();
  const finger = await holdNote(page, fingers, 0.02);
  for (let stop = 0.5; stop < STOPS_ACROSS_THE_PAD; stop++) {
    await finger.moveTo(await pointOn(notePad(page), stop / STOPS_ACROSS_THE_PAD, 0.1));
    await listen(page, SETTLE_SECONDS);
    names.add(noteName(noteHeard((await listen(page, 0.2)).left)));
  }

  expect([...names].join(' ')).toBe('D3 F3 G3 A3 C4 D4 F4 G4 A4 C5 D5');
});

test('the parameter pad darkens a note that the other hand holds', async ({ page, fingers }) => {
  await holdNote(page, fingers);
  const openHz = centroidHz((await listen(page, 0.4)).left);

  await fingers.press(await pointOn(control(page, 'slider', 'Parameter pad'), 0.15, 0.9));

  await expect.poll(heard(page, centroidHz)).toBeLessThan(0.7 * openHz);
});

test('a finger that lifts outside the pad ends its note', async ({ page, fingers }) => {
  const finger = await holdNote(page, fingers);

  await finger.moveTo(await pointOn(notePad(page), 1.5, 0.5));
  await finger.lift();

  await expect.poll(heard(page, peak)).toBeLessThan(0.001);
});

test('a cancelled touch ends the pad’s note', async ({ page, fingers }) => {
  await holdNote(page, fingers);

  await fingers.cancelAll();

  await expect.poll(heard(page, peak)).toBeLessThan(0.001);
});
