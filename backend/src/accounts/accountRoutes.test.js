import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ARTIST, OTHER_ARTIST, serverPerTest } from '../../testing/testServer.js';
import { RATE_LIMITS } from '../limits.js';

const server = serverPerTest();

const statusWith = async (token) => (await server.call('GET', '/songs', { token })).status;
const repeat = (count, send) => Promise.all(Array.from({ length: count }, () => send()));

test('registering answers 201 with the artist name', async () => {
  const { status, body } = await server.register();

  assert.deepEqual([status, body.userDisplay], [201, 'One']);
});

test('registering signs you in', async () => {
  assert.equal(await statusWith(await server.newToken()), 200);
});

test('a session lasts 30 days', async () => {
  const { body } = await server.register();

  assert.equal(Math.round((Date.parse(body.expiresAt) - Date.now()) / 86_400_000), 30);
});

test('signing in ignores the case of the email and spaces around it', async () => {
  await server.register();

  const { body } = await server.signIn({ ...ARTIST, email: '  One@Example.COM ' });

  assert.deepEqual(Object.keys(body), ['accessToken', 'userDisplay', 'expiresAt']);
});

test('signing in ignores the invisible marks around a pasted email', async () => {
  await server.register();

  const { status } = await server.signIn({ ...ARTIST, email: '\u202aone@example.com\u202c' });

  assert.equal(status, 200);
});

test('a password matches however the keyboard composed its accents', async () => {
  await server.register({ ...ARTIST, password: 'caf\u00e9 au lait' });

  const { status } = await server.signIn({ ...ARTIST, password: 'cafe\u0301 au lait' });

  assert.equal(status, 200);
});

test('an email can have only one account', async () => {
  await server.register();

  const { status, body } = await server.register({ ...ARTIST, email: 'ONE@example.com ' });

  assert.deepEqual([status, body.field], [409, 'email']);
});

for (const [what, field, value, message] of [
  ['no email', 'email', undefined, 'Enter your email address'],
  ['an email with no @', 'email', 'one.example.com', 'That is not an email address'],
  ['a NUL in the email', 'email', 'o\0ne@example.com', 'That is not an email address'],
  ['a short password', 'password', '1234567', 'A password needs at least 8 characters'],
  ['a long password', 'password', 'x'.repeat(201), 'A password can have up to 200 characters'],
  ['a number as password', 'password', 12345678, 'Enter your password'],
  ['a blank name', 'displayName', '   ', 'Enter an artist name'],
]) {
  test(`registering with ${what} names the field and the cause`, async () => {
    const { status, body } = await server.register({ ...ARTIST, [field]: value });

    assert.deepEqual([status, body], [400, { message, field }]);
  });
}

test('a blank registration names the first field of the form', async () => {
  const { body } = await server.register({ displayName: '', email: '', password: '' });

  assert.equal(body.field, 'displayName');
});

test('a wrong password and an unknown email get the same refusal', async () => {
  await server.register();

  const wrongPassword = await server.signIn({ ...ARTIST, password: 'not that one' });
  const unknownEmail = await server.signIn(OTHER_ARTIST);

  for (const { status, body } of [wrongPassword, unknownEmail]) {
    assert.deepEqual([status, body], [401, { message: 'Wrong email or password' }]);
  }
});

test('equal passwords are stored as different scrypt hashes', async () => {
  await server.register(ARTIST);
  await server.register(OTHER_ARTIST);

  const [first, second] = await server.query('SELECT password_hash AS hash FROM accounts');

  assert.match(first.hash, /^scrypt(\$[0-9a-f]+){5}$/);
  assert.notEqual(first.hash, second.hash);
});

test('what the database holds of a token does not sign anyone in', async () => {
  await server.register();

  const [stored] = await server.query('SELECT token_hash FROM sessions');

  assert.equal(await statusWith(stored.token_hash), 401);
});

test('an expired token is refused', async () => {
  const token = await server.newToken();

  await server.query(`UPDATE sessions SET expires_at = now() - interval '1 second'`);

  assert.equal(await statusWith(token), 401);
});

test('signing out ends that session and no other', async () => {
  const tablet = await server.newToken();
  const phone = (await server.signIn()).body.accessToken;

  await server.call('POST', '/auth/logout', { token: tablet });

  assert.deepEqual([await statusWith(tablet), await statusWith(phone)], [401, 200]);
});

test('signing out works for a client that names a content type and sends no body', async () => {
  const token = await server.newToken();
  const headers = { 'content-type': 'application/json' };

  assert.equal((await server.call('POST', '/auth/logout', { token, headers })).status, 204);
});

test('a deleted account can neither sign in nor use its token', async () => {
  const token = await server.newToken();

  await server.call('DELETE', '/account', { token });

  assert.deepEqual([(await server.signIn()).status, await statusWith(token)], [401, 401]);
});

test('deleting an account removes its songs and files, and only those', async () => {
  const token = await server.newToken();
  await server.upload(token);
  const { id } = (await server.upload(await server.newToken(OTHER_ARTIST))).body;

  await server.call('DELETE', '/account', { token });

  assert.deepEqual(await server.query('SELECT id FROM songs'), [{ id }]);
  assert.deepEqual(await server.mediaFiles(), [`${id}.wav`]);
});

test('too many wrong passwords pause sign-in for that email', async () => {
  await server.register();
  const guess = () => server.signIn({ email: ' ONE@example.com', password: 'a guess' });
  await repeat(RATE_LIMITS.wrongPasswordsPerEmail.max, guess);

  const { status, body } = await server.signIn();

  assert.deepEqual([status, body.message], [429, 'Too many attempts. Try again in 5 min.']);
});

test('right passwords do not count as guesses', async () => {
  await server.register();
  await repeat(RATE_LIMITS.wrongPasswordsPerEmail.max, server.signIn);

  assert.equal((await server.signIn()).status, 200);
});

test('registrations from one address are limited', async () => {
  await repeat(RATE_LIMITS.registrationsPerAddress.max, () => server.register({}));

  assert.equal((await server.register()).status, 429);
});

async function statusAfterFloodFromAnotherAddress() {
  const signInFrom = (address) => server.signIn({}, { 'x-forwarded-for': address });
  await repeat(RATE_LIMITS.signInsPerAddress.max, () => signInFrom('192.0.2.1'));
  return (await signInFrom('192.0.2.2')).status;
}

test('a client cannot escape the sign-in limit by naming another address', async () => {
  assert.equal(await statusAfterFloodFromAnotherAddress(), 429);
});

test('behind a trusted proxy each client has its own sign-in limit', async () => {
  await server.restart({ TRUSTED_PROXIES: '127.0.0.1' });

  assert.equal(await statusAfterFloodFromAnotherAddress(), 400);
});
