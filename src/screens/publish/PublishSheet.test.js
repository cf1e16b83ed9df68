import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { tap } from '../../../test/app/fingers.js';
import { openBrowserAsync } from 'expo-web-browser';
import { LOGIN, platformPerTest, setConnected } from '../../../test/app/platformPerTest.js';
import { openProject, PHONE, press } from '../../../test/app/renderApp.js';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

// These screens wait for real requests.
configure({ asyncUtilTimeout: 10_000 });

const SIGN_IN = 'Sign in to the audio platform';

let platform, parts, services;
platformPerTest((...started) => ([platform, parts] = started));

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function pressEach(...names) {
  for (const name of names) await press(name);
}

async function startWithExport({ isSignedIn = true } = {}) {
  ({ services } = await openProject({ parts, size: PHONE }));
  if (isSignedIn) await act(() => services.publishing.account.signIn(LOGIN));
  await pressEach('Export', 'Bounce pattern');
  await screen.findByLabelText('Publish');
}

async function openPublish(options) {
  await startWithExport(options);
  await press('Publish');
}

async function openSignIn() {
  await openPublish({ isSignedIn: false });
  await pressEach(/only my own music/, SIGN_IN);
}

async function submitLogin(button = 'Sign in') {
  await type('Email', LOGIN.email);
  await type('Password', LOGIN.password);
  await press(button);
}

describe('signing in', () => {
  test('waits for the copyright reminder to be ticked', async () => {
    await openPublish({ isSignedIn: false });
    expect(screen.getByLabelText(SIGN_IN)).toBeDisabled();

    await press(/only my own music/);

    expect(screen.getByLabelText(SIGN_IN)).toBeEnabled();
  });

  test("shows the server's message on a refusal", async () => {
    await openSignIn();
    platform.answer = 403;

    await submitLogin();

    await expectText('The stand-in has suspended you');
  });

  test("shows a field's refusal until that field is edited", async () => {
    await openSignIn();
    const refusal = { status: 400, field: 'email', message: 'That is not an email address' };
    jest.spyOn(services.publishing.account, 'signIn').mockRejectedValue(refusal);
    await submitLogin();
    await expectText(refusal.message);

    await type('Email', 'other@example.com');

    expect(screen.queryByText(refusal.message)).toBeNull();
  });

  test('offers Retry after a server error', async () => {
    await openSignIn();
    platform.answer = 500;
    await submitLogin();
    await expectText('The stand-in is out of order');

    platform.answer = 201;
    await press('Retry');

    await expectText(`Publish as ${LOGIN.email}`);
  });

  test('can create an account under an artist name', async () => {
    await openSignIn();

    await press('Create an account');
    await type('Artist name', 'Low Voltage');
    await submitLogin('Create account');

    await expectText('Publish as Low Voltage');
  });

  test('is asked for again when the token has expired', async () => {
    platform.sessionMs = -1000;

    await openPublish();

    await expectText('Your session has ended. Sign in again.');
  });

  test('is not offered by a build with no platform address', async () => {
    parts.platformUrl = undefined;

    await openPublish({ isSignedIn: false });

    await expectText('Publishing is not set up');
  });
});

describe('uploading', () => {
  test('needs a title', async () => {
    await openPublish();

    await type('Title', '  ');

    await expectText('Enter a title');
    expect(screen.getByLabelText('Upload')).toBeDisabled();
  });

  test('is possible again when the network returns', async () => {
    await openPublish();
    await act(() => setConnected(false));
    expect(screen.getByLabelText('Upload')).toBeDisabled();

    await act(() => setConnected(true));

    expect(screen.getByLabelText('Upload')).toBeEnabled();
  });

  test('sends the title, description and visibility', async () => {
    await openPublish();

    await type('Title', 'Drone');
    await type('Description', 'Two filters');
    await pressEach('Public', 'Upload');

    await expectText('“Drone” is published');
    expect(platform.songs).toMatchObject([{ description: 'Two filters', visibility: 'public' }]);
  });

  test('ends with a button that opens the link', async () => {
    await openPublish();

    await pressEach('Upload', 'Open link');

    expect(openBrowserAsync).toHaveBeenCalledWith(platform.songs[0].url);
  });

  test('keeps what was typed through a 401 and a new sign-in', async () => {
    await openPublish();
    await type('Description', 'Two filters');
    platform.answer = 401;
    await press('Upload');
    await screen.findByLabelText('Password');

    platform.answer = 201;
    await submitLogin();

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Two filters');
  });

  test('keeps what was typed when the sheet is closed', async () => {
    await openPublish();
    await type('Description', 'Two filters');

    await tap(screen.getAllByLabelText('Close').at(-1));
    await press('Publish');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Two filters');
  });

  test('is refused for a take over 250 MB before anything is sent', async () => {
    await startWithExport();
    const { records } = services.mixdowns;
    await act(() => records.update(records.all()[0].id, { sizeBytes: 250_000_001 }));

    await press('Publish');

    await expectText(/up to 250 MB/);
    expect(screen.queryByLabelText('Upload')).toBeNull();
  });
});

describe('the account', () => {
  test('takes a song down after a confirmation', async () => {
    await openPublish();
    await press('Upload');
    await screen.findByLabelText('Open link');

    await pressEach('Account', 'Take down Test', 'Take down');

    await expectText(/No songs yet/);
    expect(platform.songs).toEqual([]);
  });

  test('offers Retry when its songs cannot be listed', async () => {
    await startWithExport();
    platform.answer = 500;
    await press('Account');
    await expectText('Could not list your songs');

    platform.answer = 201;
    await press('Retry');

    await expectText(/No songs yet/);
  });

  test('signs out', async () => {
    await startWithExport();

    await pressEach('Account', 'Sign out');

    await expectText(SIGN_IN);
  });

  test('is deleted after a confirmation', async () => {
    await startWithExport();

    await pressEach('Account', 'Delete account', 'Delete for good');

    await expectText('Account deleted');
    expect(platform.calls.at(-1).route).toBe('DELETE /account');
  });
});
