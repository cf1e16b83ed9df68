import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { noteHeard } from '../test/audio/hear.js';
import { peakDb } from '../test/audio/measure.js';
import { readWav } from '../test/audio/spectrum.js';

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'jackfield-render-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

/** Runs the command as npm does for someone who is in `folder`. */
function render(...args) {
  const env = { ...process.env, INIT_CWD: folder };
  return spawnSync(process.execPath, ['dev/render.js', ...args], { env, encoding: 'utf8' });
}

function renderJob(text) {
  writeFileSync(join(folder, 'job.json'), text);
  return render('job.json', 'out.wav');
}

test('a sound job becomes a WAV file in the user’s folder', () => {
  renderJob('{ "sound": "Init", "note": 69, "seconds": 0.5 }');
  const { rate, channels, samples } = readWav(join(folder, 'out.wav'));
  expect([rate, channels.length, samples.length, noteHeard(samples)]).toEqual([
    44100, 2, 22050, 69,
  ]);
});

test('a song job is exactly its bars long, and has its drums', () => {
  renderJob('{ "song": "Corner shop", "tempo": 240, "bars": 1 }');
  const { samples } = readWav(join(folder, 'out.wav'));
  expect(samples).toHaveLength(44100);
  expect(peakDb(samples)).toBeGreaterThan(-24);
});

test.each([
  ['a byte-order mark', '\uFEFF{ "sound": "Init", "seconds": 0.1 }'],
  ['UTF-16 text', Buffer.from('\uFEFF{ "sound": "Init", "seconds": 0.1 }', 'utf16le')],
  ['a comment and stray commas', '// Mine\n{ "sound": "Init", "seconds": 0,1, }'],
])('a job may have %s', (_, text) => {
  expect(renderJob(text).status).toBe(0);
});

test('--list prints the names as JSON', () => {
  expect(JSON.parse(render('--list').stdout)).toEqual({
    sounds: expect.arrayContaining(['Init']),
    songs: expect.arrayContaining(['Night drive']),
  });
});

test.each([
  ['sound:\nInit', /^.*job\.json is not JSON.*\n$/],
  ['{ "sound": "Kazoo" }', /^Unknown sound "Kazoo".*\n$/],
])('the bad job %j fails with one line and no file', (text, message) => {
  expect(renderJob(text)).toMatchObject({ status: 1, stderr: expect.stringMatching(message) });
  expect(existsSync(join(folder, 'out.wav'))).toBe(false);
});

test('a missing job file is named in one line', () => {
  expect(render('gone.json', 'out.wav').stderr).toMatch(/^.*no such file.*gone\.json.*\n$/);
});
