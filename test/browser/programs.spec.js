import { readFileSync } from 'node:fs';
import JSZip from 'jszip';
import { loadProgram } from '../../src/model/program.js';
import { templateProgram } from '../../src/model/templates/sounds.js';
import { decodeWav, PCM_FULL_SCALE } from '../../src/utils/wav.js';
import { pitchHz } from '../audio/hear.js';
import { peak } from '../audio/measure.js';
import { button, control, expect, openProject, restart, test } from './app.js';
import { pointOn } from './fingers.js';
import { heard } from './listen.js';
import { holdKey } from './synth.js';

async function saveProgram(page, name) {
  await button(page, 'Save').tap();
  await control(page, 'textbox', 'Name').fill(name);
  await button(page, 'Save program').tap();
  await button(page, `Program: ${name}`).tap();
}

async function exportProgram(page) {
  await button(page, 'Export program').tap();
  const saving = page.waitForEvent('download');
  await button(page, 'Save to Files').tap();
  const download = await saving;
  const zip = await JSZip.loadAsync(readFileSync(await download.path()));
  return { fileName: download.suggestedFilename(), zip };
}

async function importZip(page, zip) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import program').tap();
  const buffer = await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
  await (await choosing).setFiles({ name: 'Edited.zip', mimeType: 'application/zip', buffer });
}

test('acceptance 12: a saved user program is exported to the file manager', async ({ page }) => {
  await openProject(page);
  await saveProgram(page, 'Fog horn');

  const { fileName, zip } = await exportProgram(page);

  expect(fileName).toBe('Fog horn.zip');
  const program = JSON.parse(await zip.file('program.json').async('string'));
  expect(program).toMatchObject({ formatVersion: 1, name: 'Fog horn' });
  const preview = decodeWav(await zip.file('preview.wav').async('arraybuffer'));
  expect(peak(preview)).toBeGreaterThan(0.1 * PCM_FULL_SCALE);
});

test('an exported program, edited and zipped again, imports and plays as edited', async ({
  page,
  fingers,
}) => {
  await openProject(page);
  await saveProgram(page, 'Fog horn');
  const json = await (await exportProgram(page)).zip.file('program.json').async('string');
  const anOctaveUp = json.replace('"osc1Octave": 8', '"osc1Octave": 4');

  await importZip(page, new JSZip().file('Fog horn/program.json', anOctaveUp));

  await expect(button(page, 'Load Fog horn 2')).toBeVisible();
  await holdKey(page, fingers, 'A3');
  await expect.poll(heard(page, pitchHz)).toBeCloseTo(440, 0);
});

test('a saved program is in the library after a restart', { tag: '@tablet' }, async ({ page }) => {
  await openProject(page);
  await saveProgram(page, 'Fog horn');

  await restart(page);

  await button(page, 'Program: Fog horn').tap();
  await expect(button(page, 'Load Fog horn')).toBeVisible();
});

test('swiping through the programs scrolls them and loads none', async ({ page, fingers }) => {
  await openProject(page, (project) => loadProgram(project, templateProgram('Punch kick')));
  await button(page, 'Program: Punch kick').tap();
  const start = await pointOn(button(page, 'Load Deep kick'));
  const [across, down] = test.info().project.name === 'phone' ? [-120, 0] : [0, -120];

  await fingers.drag(start, { x: start.x + across, y: start.y + down });

  await expect(button(page, 'Load Punch kick')).not.toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Program: Punch kick')).toBeVisible();
});
