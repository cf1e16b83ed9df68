import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually, serverPerTest } from '../testing/testServer.js';

const APP_ORIGIN = 'http://localhost:8081';

const server = serverPerTest();

async function allowedOrigin() {
  const { headers } = await server.call('OPTIONS', '/songs', {
    headers: { origin: APP_ORIGIN, 'access-control-request-method': 'POST' },
  });
  return headers.get('access-control-allow-origin');
}

test('sessions and songs survive a restart', async () => {
  const token = await server.newToken();
  await server.upload(token);

  await server.restart();

  assert.equal((await server.songsOf(token)).length, 1);
});

test('the server is healthy again after the database drops its connections', async () => {
  await server.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);

  await eventually(async () => (await server.call('GET', '/health')).status === 200);

  assert.deepEqual((await server.call('GET', '/health')).body, { status: 'ok' });
});

test('no web origin is let through by default', async () => {
  assert.equal(await allowedOrigin(), null);
});

test('a listed web origin is let through', async () => {
  await server.restart({ CORS_ORIGINS: `https://example.com, ${APP_ORIGIN}/` });

  assert.equal(await allowedOrigin(), APP_ORIGIN);
});
