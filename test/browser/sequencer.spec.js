import { patternOf, writeNotes } from '../audio/compose.js';
import { noteHeard } from '../audio/hear.js';
import { onsets } from '../audio/measure.js';
import { button, control, expect, openProject, openTab, test } from './app.js';
import { pointOn } from './fingers.js';
import { listen } from './listen.js';

/** Runs in the browser: the next `count` steps, from 1, on which the playhead comes to rest. */
function followPlayhead(playhead, count) {
  const steps = [];
  return new Promise((resolve) => {
    new MutationObserver(() => {
      const { x, width } = playhead.getBoundingClientRect();
      const step = 1 + Math.round((x - playhead.parentElement.getBoundingClientRect().x) / width);
      if (step !== steps.at(-1)) steps.push(step);
      if (steps.length === count) resolve([...steps]);
    }).observe(playhead, { attributes: true });
  });
}

test('acceptance 2: a tempo of 350 shows as 300 and plays at 300 BPM', async ({ page }) => {
  await openProject(page, (project) => {
    project.program.params.env2Release = 0;
    writeNotes(patternOf(project), 'x...x...x...x...', Array(16).fill(72));
  });
  const tempo = control(page, 'textbox', 'Tempo');

  await tempo.fill('350');
  await tempo.press('Enter');
  await button(page, 'Play').tap();
  const { left, rate } = await listen(page, 2);

  const beats = onsets(left, { threshold: 0.05, quietFrames: rate / 20 });
  const secondsPerBeat = (beats.at(-1) - beats.at(-5)) / 4 / rate;
  await expect(tempo).toHaveValue('300');
  expect(60 / secondsPerBeat).toBeCloseTo(300, 0);
});

test('acceptance 3: with 5 steps forward, the playhead cycles steps 1–5 only', async ({ page }) => {
  await openProject(page, (project) => (project.tempo = 40));
  await openTab(page, 'Sequencer');
  await button(page, 'Channel 1 step count: 16 steps').tap();
  await button(page, '5 steps').tap();

  await button(page, 'Play').tap();
  const steps = await page.getByTestId('Channel 1 playhead').evaluate(followPlayhead, 16);

  expect(steps.join('')).toContain('123451');
  expect(Math.max(...steps)).toBe(5);
});

test(
  'a swipe that starts on a destination scrolls the list and chooses nothing',
  { tag: '@tablet' },
  async ({ page, fingers }) => {
    // Only a phone is too low for the whole list.
    await page.setViewportSize({ width: 844, height: 390 });
    await openProject(page);
    await openTab(page, 'Sequencer');
    await button(page, 'Channel 1 destination: Note').tap();
    const from = await pointOn(button(page, 'Glide'));

    await fingers.drag(from, { x: from.x, y: from.y - 180 });

    await expect(button(page, 'Note')).not.toBeInViewport();
    await expect(button(page, 'Note')).toBeChecked();
  }
);

test('a note knob sounds the note that it shows', async ({ page, fingers }) => {
  await openProject(page);
  await openTab(page, 'Sequencer');
  const knob = control(page, 'slider', 'Channel 1 step 9');

  const finger = await fingers.press(await pointOn(knob));
  await finger.moveBy(0, -150);

  await expect(knob).toHaveText('C5');
  await expect.poll(async () => noteHeard((await listen(page, 0.4)).left)).toBe(72);
});
