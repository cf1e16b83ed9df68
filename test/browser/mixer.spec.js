import { needleDegrees } from '../../src/components/mixer/vuGeometry.js';
import { patternOf, writeNotes } from '../audio/compose.js';
import { peak } from '../audio/measure.js';
import { button, control, expect, openProject, openTab, test } from './app.js';
import { pointOn } from './fingers.js';
import { heard } from './listen.js';

const WELL_UP_THE_SCALE_DEGREES = 30;

async function playIntoMixer(page) {
  await openProject(page, (project) => writeNotes(patternOf(project), 'x---------------'));
  await openTab(page, 'Mixer');
  await button(page, 'Play').tap();
  await expect.poll(() => swingOf(page, 'Right')).toBeGreaterThan(WELL_UP_THE_SCALE_DEGREES);
}

/** How many degrees the 'Left' or 'Right' needle stands from rest. */
async function swingOf(page, side) {
  const style = await page.getByTestId(`${side} needle`).getAttribute('style');
  return Number(style.match(/rotate\((.+?)deg/)[1]) - needleDegrees(0);
}

test('the needles follow a signal that is panned left', async ({ page, fingers }) => {
  await playIntoMixer(page);

  await fingers.turn(control(page, 'slider', 'Sequencer pan'), -120);

  await expect.poll(() => swingOf(page, 'Right')).toBeLessThan(1);
  expect(await swingOf(page, 'Left')).toBeGreaterThan(WELL_UP_THE_SCALE_DEGREES);
});

test('a solo on another strip silences the sequencer', async ({ page }) => {
  await playIntoMixer(page);

  await button(page, 'Solo Pad').tap();

  await expect.poll(heard(page, peak)).toBeLessThan(0.001);
});

test('two faders move at once, each with its own finger', async ({ page, fingers }) => {
  await openProject(page);
  await openTab(page, 'Mixer');
  const [synth, pad] = ['Synth level', 'Pad level'].map((name) => control(page, 'slider', name));

  const down = await fingers.press(await pointOn(synth, 0.5, 0.05));
  const up = await fingers.press(await pointOn(pad));
  await down.moveTo(await pointOn(synth, 0.5, 1));
  await up.moveTo(await pointOn(pad, 0.5, 0));

  await expect(synth).toHaveAttribute('aria-valuetext', 'Off');
  await expect(pad).toHaveAttribute('aria-valuetext', '+1.9 dB');
});
