import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ARTIST, serverPerTest } from '../../testing/testServer.js';
import { wavBytes } from '../../testing/wavBytes.js';
import { SONGS_PER_PAGE } from '../limits.js';

const server = serverPerTest();

const visit = (route, headers) =>
  server.call('GET', route, { headers: { accept: 'text/html', ...headers } });

async function publish(parts, artist) {
  const { body } = await server.upload(await server.newToken(artist), parts);
  return `/songs/${body.id}`;
}

test("a song's page shows its title, artist, description and a player", async () => {
  const route = await publish({ title: 'Drone', description: 'Both filters singing' });

  const { body } = await visit(route);

  assert.match(body, />Drone<.*>One<.*<audio controls.*>Both filters singing</s);
});

test("a song's link still works with a slash at its end", async () => {
  const { status } = await visit(`${await publish()}/`);

  assert.equal(status, 200);
});

test('markup in a title, name or description stays text', async () => {
  const markup = '"><b>bold</b>';
  const artist = { ...ARTIST, displayName: markup };
  const route = await publish({ title: markup, description: markup }, artist);

  for (const { body } of [await visit(route), await visit('/')]) {
    assert.match(body, /&quot;&gt;&lt;b&gt;bold/);
    assert.doesNotMatch(body, /<b>/);
  }
});

test('the audio is the file that was uploaded', async () => {
  const { bytes, headers } = await visit(`${await publish()}/audio.wav`);

  assert.match(headers.get('content-type'), /^audio\/wav/);
  assert.deepEqual(bytes, wavBytes());
});

test('a player can seek by asking for a range', async () => {
  const { status, bytes } = await visit(`${await publish()}/audio.wav`, { range: 'bytes=8-11' });

  assert.deepEqual([status, bytes.toString()], [206, 'WAVE']);
});

test('a range past the end is refused', async () => {
  const { status } = await visit(`${await publish()}/audio.wav`, { range: 'bytes=999999-' });

  assert.equal(status, 416);
});

test('the front page links to a public song', async () => {
  const route = await publish({ visibility: 'public' });

  assert.match((await visit('/')).body, new RegExp(`href="${route}"`));
});

test('the front page leaves out a private song', async () => {
  await publish({ visibility: 'private' });

  assert.match((await visit('/')).body, /No songs here yet/);
});

test('a private song opens by its link and asks not to be indexed', async () => {
  const { status, headers } = await visit(await publish({ visibility: 'private' }));

  assert.deepEqual([status, headers.get('x-robots-tag')], [200, 'noindex']);
});

test('songs past a full front page are on the next page', async () => {
  const token = await server.newToken();
  for (let take = 0; take <= SONGS_PER_PAGE; take++) {
    await server.upload(token, { title: `Take ${take}`, file: wavBytes({ dataBytes: 4 }) });
  }

  assert.match((await visit('/')).body, /href="\?page=2"/);
  assert.deepEqual((await visit('/?page=2')).body.match(/Take \d+/g), ['Take 0']);
});

test('a page number that makes no sense gives the first page', async () => {
  await publish({ title: 'Drone' });

  assert.match((await visit('/?page=1e99')).body, /Drone/);
});

test('the link and audio of a song that was taken down say so', async () => {
  const token = await server.newToken();
  const route = `/songs/${(await server.upload(token)).body.id}`;

  await server.call('DELETE', route, { token });

  for (const { status, body } of [await visit(route), await visit(`${route}/audio.wav`)]) {
    assert.equal(status, 404);
    assert.match(body, /may have been taken down/);
  }
});

test('links keep the folder of a public address that has one', async () => {
  await server.restart({ PUBLIC_URL: 'https://example.com/music/' });
  const route = await publish();

  assert.match((await visit(route)).body, new RegExp(`src="/music${route}/audio.wav"`));
});
