import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { eventually, OTHER_ARTIST, serverPerTest } from '../../testing/testServer.js';
import { wavBytes } from '../../testing/wavBytes.js';

const server = serverPerTest();
let token;

beforeEach(async () => {
  token = await server.newToken();
});

const titles = async () => (await server.songsOf(token)).map(({ title }) => title);
const upload400Kb = (fill) =>
  server.upload(token, { file: wavBytes({ dataBytes: 400_000, fill }) });
const hasFiles = (count) => async () => (await server.mediaFiles()).length === count;

test('an upload answers with its id and a link under the public address', async () => {
  await server.restart({ PUBLIC_URL: 'https://songs.example.com/' });

  const { status, body } = await server.upload(token);

  assert.equal(status, 201);
  assert.deepEqual(body, { id: body.id, url: `https://songs.example.com/songs/${body.id}` });
});

test('the list holds your own songs, newest first', async () => {
  await server.upload(token, { title: 'First', visibility: 'private' });
  await server.upload(token, { title: 'Second' });
  await server.upload(await server.newToken(OTHER_ARTIST), { title: 'Not yours' });

  assert.deepEqual(await titles(), ['Second', 'First']);
});

test('taking a song down removes its row and its file', async () => {
  const { id } = (await server.upload(token)).body;

  await server.call('DELETE', `/songs/${id}`, { token });

  assert.deepEqual([await titles(), await server.mediaFiles()], [[], []]);
});

test('only its owner can take a song down', async () => {
  const { id } = (await server.upload(token)).body;
  const stranger = await server.newToken(OTHER_ARTIST);

  const { status } = await server.call('DELETE', `/songs/${id}`, { token: stranger });

  assert.deepEqual([status, await titles()], [404, ['Drone']]);
});

test('taking down an id that is not a uuid finds nothing', async () => {
  assert.equal((await server.call('DELETE', '/songs/seven', { token })).status, 404);
});

test('sending the same upload again gives the first answer and no second song', async () => {
  const first = await server.upload(token);

  const retry = await server.upload(token);

  assert.deepEqual([retry.status, retry.body], [201, first.body]);
  assert.deepEqual(await server.mediaFiles(), [`${first.body.id}.wav`]);
});

test('a retry that overlaps the first try makes no second song', async () => {
  await Promise.all([server.upload(token), server.upload(token), server.upload(token)]);

  assert.deepEqual(await titles(), ['Drone']);
});

test('a retry under the same key corrects the details of the first song', async () => {
  const key = { 'idempotency-key': 'take-1' };
  await server.upload(token, { title: 'Dorne' }, key);

  await server.upload(token, { title: 'Drone' }, key);

  assert.deepEqual(await titles(), ['Drone']);
});

test('different audio under the same title is a new song', async () => {
  await upload400Kb(1);
  await upload400Kb(2);

  assert.deepEqual(await titles(), ['Drone', 'Drone']);
});

test('a song past the quota is refused with the size of the quota', async () => {
  await server.restart({ ACCOUNT_QUOTA_MB: '0.5' });
  await upload400Kb(1);

  const { status, body } = await upload400Kb(2);

  assert.equal(status, 413);
  assert.match(body.message, /An account can hold 0\.5 MB/);
});

test('a song too big for the quota is refused before its body is sent', async () => {
  await server.restart({ ACCOUNT_QUOTA_MB: '1' });

  const { answer } = server.beginUpload(token, '', { 'content-length': 2_000_000 });

  assert.equal(await answer, 413);
});

test('a retry of the song that filled the quota still succeeds', async () => {
  await server.restart({ ACCOUNT_QUOTA_MB: '0.5' });
  await upload400Kb(1);

  assert.equal((await upload400Kb(1)).status, 201);
});

test('two uploads at once cannot share the last of the quota', async () => {
  await server.restart({ ACCOUNT_QUOTA_MB: '1' });
  await upload400Kb(1);

  const answers = await Promise.all([upload400Kb(2), upload400Kb(3)]);

  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 413]);
});

test('uploads under way cannot add up to more than the quota', async () => {
  await server.restart({ ACCOUNT_QUOTA_MB: '1' });
  server.beginUpload(token, wavBytes(), { 'content-length': 900_000 });
  await eventually(hasFiles(1));

  assert.equal((await upload400Kb(1)).status, 429);
});

test('an upload cut off while its token is checked gives its place back', async () => {
  await server.restart({ ACCOUNT_QUOTA_MB: '1' });

  await server.whileTokenChecksWait(async (isOneWaiting) => {
    const upload = server.beginUpload(token, '');
    await eventually(isOneWaiting);
    upload.cut();
    await server.call('GET', '/health');
  });

  // The server may still be clearing it away when the next upload arrives.
  await eventually(async () => (await upload400Kb(1)).status !== 429);
  assert.deepEqual(await titles(), ['Drone']);
});

test('an upload that outlives its account is refused and leaves no file', async () => {
  const upload = server.beginUpload(token, wavBytes());
  await eventually(hasFiles(1));

  await server.call('DELETE', '/account', { token });
  upload.finish();

  assert.deepEqual([await upload.answer, await server.mediaFiles()], [401, []]);
});
