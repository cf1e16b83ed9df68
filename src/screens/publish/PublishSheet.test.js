import { act, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { tap } from '../../../test/app/fingers.js';
import { LOGIN, platformPerTest, setConnected } from '../../../test/app/platformPerTest.js';
import { expectText, SIGN_IN, startWithExport } from '../../../test/app/publishing.js';
import { press, pressEach, typeInto } from '../../../test/app/renderApp.js';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

let platform, parts, services;
platformPerTest((...started) => ([platform, parts] = started));

const closeTopSheet = () => tap(screen.getAllByLabelText('Close').at(-1));

async function openPublish(options) {
  services = await startWithExport(parts, options);
  await press('Publish');
}

async function openSignIn() {
  await openPublish({ isSignedIn: false });
  await pressEach(/only my own music/, SIGN_IN);
}

async function submitLogin(button = 'Sign in') {
  await typeInto('Email', LOGIN.email);
  await typeInto('Password', LOGIN.password);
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

    await typeInto('Email', 'other@example.com');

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
    await typeInto('Artist name', 'Low Voltage');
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

    await typeInto('Title', '  ');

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

    await typeInto('Title', 'Drone');
    await typeInto('Description', 'Two filters');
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
    await typeInto('Description', 'Two filters');
    platform.answer = 401;
    await press('Upload');
    await screen.findByLabelText('Password');

    platform.answer = 201;
    await submitLogin();

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Two filters');
  });

  test('keeps what was typed when the sheet is closed', async () => {
    await openPublish();
    await typeInto('Description', 'Two filters');

    await closeTopSheet();
    await press('Publish');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Two filters');
  });

  test('warns that a song cancelled after its last byte may be online', async () => {
    await openPublish();
    platform.answer = 'stall';
    await press('Upload');
    await screen.findByRole('progressbar', { value: { now: 100 } });

    await press('Cancel');

    await expectText('The song may be online');
  });

  test('reports a failure that comes after the sheet was closed', async () => {
    await openPublish();
    platform.answer = 'stall';
    await press('Upload');
    await closeTopSheet();

    await act(platform.stop);

    await expectText(/^Cannot reach the platform/);
  });

  test('says that a song is still public when making it private fails', async () => {
    await openPublish();
    await pressEach('Public', 'Upload', 'Change details', 'Private');
    platform.answer = 500;

    await press('Upload');

    await expectText(/“Test” is still online and public/);
  });

  test('is refused for a take over 250 MB before anything is sent', async () => {
    const { records } = (await startWithExport(parts)).mixdowns;
    await act(() => records.update(records.all()[0].id, { sizeBytes: 250_000_001 }));

    await press('Publish');

    await expectText(/up to 250 MB/);
    expect(screen.queryByLabelText('Upload')).toBeNull();
  });
});
