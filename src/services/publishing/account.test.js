import { expectCall, LOGIN, platformPerTest } from '../../../test/app/platformPerTest.js';
import { settle, startServices } from '../../../test/app/startServices.js';

let platform, app, account;
platformPerTest(async (started, parts) => {
  platform = started;
  app = await startServices(parts);
  account = app.publishing.account;
});

const storedSession = async () =>
  JSON.parse(await app.parts.secureStore.getItemAsync('platformSession'));

test('the session is kept in the secure store', async () => {
  await account.signIn(LOGIN);

  expect(await storedSession()).toMatchObject({ signedIn: true, accessToken: 'stand-in-token' });
});

test('calls carry the stored token after a restart', async () => {
  await account.signIn(LOGIN);

  await (await app.relaunch()).publishing.listSongs();

  expect(platform.calls.at(-1).authorization).toBe('Bearer stand-in-token');
});

test('a stored session that is damaged asks for a new sign-in', async () => {
  await app.parts.secureStore.setItemAsync('platformSession', '{"accessTo');

  const { publishing } = await app.relaunch();
  await settle();

  expect(publishing.account.status.getState().endedBecause).toMatch(/cannot be read/);
});

test('signing out tells the platform', async () => {
  await account.signIn(LOGIN);

  await account.signOut();

  expect(platform.calls.at(-1)).toEqual({
    route: 'POST /auth/logout',
    authorization: 'Bearer stand-in-token',
  });
});

test('signing out clears the token even if the call fails', async () => {
  await account.signIn(LOGIN);
  platform.answer = 500;

  await expect(account.signOut()).rejects.toThrow('out of order');

  expect(await storedSession()).toBeNull();
});

test('signing out tells the platform even if the token cannot be cleared', async () => {
  await account.signIn(LOGIN);
  jest.spyOn(app.parts.secureStore, 'deleteItemAsync').mockRejectedValue(new Error('Locked'));

  await expect(account.signOut()).rejects.toThrow('Locked');

  await expectCall(platform, 'POST /auth/logout');
});

test('an expired token is cleared and never sent', async () => {
  platform.sessionMs = -1000;
  await account.signIn(LOGIN);

  await expect(app.publishing.listSongs()).rejects.toThrow('Sign in again');

  expect([await storedSession(), platform.calls.length]).toEqual([null, 1]);
});

test('a 401 clears the session', async () => {
  await account.signIn(LOGIN);
  platform.answer = 401;

  await expect(app.publishing.listSongs()).rejects.toThrow('does not know you');

  expect(await storedSession()).toBeNull();
});

test('a 403 leaves the session', async () => {
  await account.signIn(LOGIN);
  platform.answer = 403;

  await expect(app.publishing.listSongs()).rejects.toThrow('has suspended you');

  expect(await storedSession()).not.toBeNull();
});
