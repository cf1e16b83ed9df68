import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { beforeEach, test } from 'node:test';
import { eventually, formOf, serverPerTest } from '../../testing/testServer.js';
import { chunk, formatChunk, riff, SECOND_BYTES, wavBytes } from '../../testing/wavBytes.js';
import { MAX_SONG_BYTES } from '../limits.js';

const ONE_SECOND = Buffer.alloc(SECOND_BYTES);

const server = serverPerTest();
let token;

beforeEach(async () => {
  token = await server.newToken();
});

async function storedAs(parts) {
  await server.upload(token, parts);
  return (await server.songsOf(token))[0];
}

async function assertNothingKept() {
  assert.deepEqual([await server.songsOf(token), await server.mediaFiles()], [[], []]);
}

test('text fields may follow the file', async () => {
  const body = formOf({ file: wavBytes(), title: 'Late', visibility: 'public' });

  await server.call('POST', '/songs', { token, body });

  assert.equal((await server.songsOf(token))[0].title, 'Late');
});

test('stray spaces and capitals give the same song as clean input', async () => {
  const { title, visibility } = await storedAs({ title: '  Drone\n', visibility: ' Private' });

  assert.deepEqual([title, visibility], ['Drone', 'private']);
});

test('a title is stored as typed, whatever it looks like', async () => {
  const title = `夜 "Drive" '); DROP TABLE songs; -- $1 ../🎹`;

  assert.equal((await storedAs({ title })).title, title);
});

test('a line break counts as one character of a description', async () => {
  const description = `${'a\n'.repeat(999)}ab`;

  assert.equal((await storedAs({ description })).description, description);
});

for (const [what, file] of [
  [
    'tags before its audio',
    riff(chunk('LIST', Buffer.from('odd')), formatChunk(), chunk('data', ONE_SECOND)),
  ],
  ['no stated length', riff(formatChunk(), chunk('data', ONE_SECOND, 0xffffffff))],
]) {
  test(`a WAV with ${what} is measured rightly`, async () => {
    assert.equal((await storedAs({ file })).durationSec, 1);
  });
}

for (const [what, parts, status, message] of [
  ['a blank title', { title: ' ' }, 400, /Enter a title/],
  ['an invisible title', { title: '\u200b' }, 400, /Enter a title/],
  ['a long title', { title: 'x'.repeat(101) }, 400, /up to 100 characters/],
  ['a huge description', { description: 'x'.repeat(99_000) }, 400, /up to 2000 characters/],
  ['an unknown visibility', { visibility: 'friends' }, 400, /public or private/],
  ['no file', { file: undefined }, 400, /one WAV file/],
  ['two files', { cover: wavBytes() }, 400, /one WAV file/],
  ['an empty file', { file: Buffer.alloc(0) }, 415, /not a PCM WAV/],
  ['an MP3', { file: Buffer.alloc(5_000_000, 'ID3') }, 415, /not a PCM WAV/],
  ['a WAV with no format', { file: riff(chunk('data', ONE_SECOND)) }, 415, /not a PCM WAV/],
  ['a compressed WAV', { file: riff(formatChunk(85), chunk('data', ONE_SECOND)) }, 415, /PCM/],
  ['a WAV with no audio', { file: wavBytes({ dataBytes: 0 }) }, 415, /holds no audio/],
]) {
  test(`an upload with ${what} is refused and leaves nothing`, async () => {
    const answer = await server.upload(token, parts);

    assert.equal(answer.status, status);
    assert.match(answer.body.message, message);
    await assertNothingKept();
  });
}

test('a body that is not a form is refused', async () => {
  assert.equal((await server.call('POST', '/songs', { token, json: {} })).status, 415);
});

test('a damaged form is the fault of the sender, not of the server', async () => {
  const headers = { 'content-type': 'multipart/form-data; boundary=part' };

  const { status } = await server.call('POST', '/songs', { token, headers, body: '--part\r\nno' });

  assert.equal(status, 400);
});

test('a bad token is refused before the body has been sent', async () => {
  assert.equal(await server.beginUpload('not-a-token', wavBytes()).answer, 401);
});

test('what is not a WAV is refused from its first bytes', async () => {
  assert.equal(await server.beginUpload(token, Buffer.alloc(1000, 'ID3')).answer, 415);
});

test('a stated length past 250 MB is refused before the body is sent', async () => {
  const { answer } = server.beginUpload(token, '', { 'content-length': 251_000_000 });

  assert.equal(await answer, 413);
});

test('a file of unstated length is refused once it passes 250 MB', async () => {
  const { answer } = server.beginUpload(token, wavBytes({ dataBytes: MAX_SONG_BYTES }));

  assert.equal(await answer, 413);
  await assertNothingKept();
});

test('an upload that is cut off leaves no file and no row', async () => {
  const upload = server.beginUpload(token, wavBytes());
  await eventually(async () => (await server.mediaFiles()).length === 1);

  upload.cut();

  await eventually(async () => (await server.mediaFiles()).length === 0);
  await assertNothingKept();
});

test('starting clears a half-written upload and no other file', async () => {
  await writeFile(server.mediaPath(`${crypto.randomUUID()}.incoming`), 'RIFF');
  await writeFile(server.mediaPath('notes.incoming'), 'Not ours');

  await server.restart();

  assert.deepEqual(await server.mediaFiles(), ['notes.incoming']);
});

test('a failing disk gives a 500 that reveals no path', async () => {
  await rm(server.mediaPath(), { recursive: true });

  const { status, body } = await server.upload(token);

  assert.deepEqual([status, body], [500, { message: 'The platform had a problem. Try again.' }]);
});
