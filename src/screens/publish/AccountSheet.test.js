import { screen } from '@testing-library/react-native';
import { platformPerTest } from '../../../test/app/platformPerTest.js';
import { expectText, SIGN_IN, startWithExport } from '../../../test/app/publishing.js';
import { press, pressEach } from '../../../test/app/renderApp.js';

let platform, parts;
platformPerTest((...started) => ([platform, parts] = started));

test('takes a song down after a confirmation', async () => {
  await startWithExport(parts);
  await pressEach('Publish', 'Upload');
  await screen.findByLabelText('Open link');

  await pressEach('Account', 'Take down Test', 'Take down');

  await expectText(/No songs yet/);
  expect(platform.songs).toEqual([]);
});

test('offers Retry when its songs cannot be listed', async () => {
  await startWithExport(parts);
  platform.answer = 500;
  await press('Account');
  await expectText('Could not list your songs');

  platform.answer = 201;
  await press('Retry');

  await expectText(/No songs yet/);
});

test('signs out', async () => {
  await startWithExport(parts);

  await pressEach('Account', 'Sign out');

  await expectText(SIGN_IN);
});

test('is deleted after a confirmation', async () => {
  await startWithExport(parts);

  await pressEach('Account', 'Delete account', 'Delete for good');

  await expectText('Account deleted');
  expect(platform.calls.at(-1).route).toBe('DELETE /account');
});
