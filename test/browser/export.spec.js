import { readFileSync } from 'node:fs';
import max from 'lodash/max.js';
import { readWav } from '../audio/spectrum.js';
import { button, expect, openProject, restart, test } from './app.js';

// Where a plain WAV file keeps each of these.
const OFFSETS = { bits: 34, audioLength: 40, audio: 44 };

function fourBarsOfNotes(project) {
  project.patterns[0].channels[0].switches.fill('on');
  for (const bar of project.arrangement.slice(0, 4)) bar.patternIndex = 1;
}

/** Saves the newest export and reads it with none of the app's own code. */
async function saveAndInspect(page) {
  const saving = page.waitForEvent('download');
  await button(page, 'Save to Files').first().tap();
  const download = await saving;
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);

  const bytes = readFileSync(path);
  const { rate, channels, samples } = readWav(path);
  return {
    format: { rate, bits: bytes.readUInt16LE(OFFSETS.bits), channels: channels.length },
    statedBytes: bytes.readUInt32LE(OFFSETS.audioLength),
    audioBytes: bytes.length - OFFSETS.audio,
    frames: samples.length,
    peak: max(samples),
  };
}

function expectWholeAndAudible({ format, statedBytes, audioBytes, peak }) {
  expect(format).toEqual({ rate: 44100, bits: 16, channels: 2 });
  expect(audioBytes).toBe(statedBytes);
  expect(peak).toBeGreaterThan(0.05);
}

async function recordForTwoSeconds(page) {
  await openProject(page, fourBarsOfNotes);
  await button(page, 'Play').tap();
  await button(page, 'Record').tap();
  await expect(button(page, 'Stop recording')).toContainText(/0:(?!0[01])/);
}

test('acceptance 9: four bars at 120 BPM bounce to an 8.0 s, 16-bit 44.1 kHz stereo WAV', async ({
  page,
}) => {
  await openProject(page, fourBarsOfNotes);

  await button(page, 'Export').tap();
  await button(page, 'Bounce song').tap();

  await expect(page.getByText('8.0 s · 1.4 MB')).toBeVisible();
  const file = await saveAndInspect(page);
  expectWholeAndAudible(file);
  expect(file.frames).toBe(352_800);
});

test(
  'a pattern bounced with its tail rings on past its bar',
  { tag: '@tablet' },
  async ({ page }) => {
    await openProject(page, (project) => {
      fourBarsOfNotes(project);
      project.master.effect.bypass = false;
    });

    await button(page, 'Export').tap();
    await button(page, 'Include tail').tap();
    await button(page, 'Bounce pattern').tap();

    const seconds = (await saveAndInspect(page)).frames / 44100;
    expect(seconds).toBeGreaterThan(2.2);
    expect(seconds).toBeLessThanOrEqual(12);
  }
);

test('a live recording is a WAV of what was played', { tag: '@tablet' }, async ({ page }) => {
  await recordForTwoSeconds(page);

  await button(page, 'Stop recording').tap();

  await button(page, 'Export').tap();
  expectWholeAndAudible(await saveAndInspect(page));
});

test(
  'a recording cut off by a kill is a whole WAV after a restart',
  { tag: '@tablet' },
  async ({ page }) => {
    await recordForTwoSeconds(page);

    await restart(page);

    await button(page, 'Export').tap();
    expectWholeAndAudible(await saveAndInspect(page));
  }
);
