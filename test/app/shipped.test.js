import { screen, waitFor } from '@testing-library/react-native';
import { encode } from 'base64-arraybuffer';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { packProgram } from '../../src/model/programFile/programArchive.js';
import { encodeWav } from '../../src/utils/wav.js';
import { patchedProgram } from '../patchedProgram.js';
import { page } from '../sound/startSound.js';
import { layOut, turn } from './fingers.js';
import { launch, requestFor, restart } from './launchShipped.js';
import { press } from './renderApp.js';
import { touchKey } from './synth.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

const PCM = Int16Array.from({ length: 600 }, (_, index) => 50 * index);
const WAV_BASE64 = encode(encodeWav(PCM));

const testOn = (platform, ...rest) => Platform.OS === platform && test(...rest);

const downloads = new Directory('file:///mock/downloads');
const downloadedNames = () => downloads.list().map(({ name }) => name);

beforeEach(() => {
  jest.clearAllMocks();
  for (const folder of [Paths.document, Paths.cache, downloads]) {
    if (folder.exists) folder.delete();
    folder.create({ intermediates: true });
  }
  Directory.pickDirectoryAsync = async () => downloads;
});

async function launchIntoNewProject() {
  await launch();
  await press('New project');
  await press(/^Blank/);
  await screen.findByLabelText('Play');
}

async function captureDrum() {
  await press('Drums');
  await press('Part 1: Capture a sound');
  await press('Capture');
  await page.say({ type: 'answer', id: await requestFor('capture'), value: WAV_BASE64 });
  await waitFor(() => expect(page.received('setSample')).toHaveLength(1));
}

async function launchAndBounce() {
  await launchIntoNewProject();
  await press('Export');
  await press('Bounce pattern');
  const id = await requestFor('bounce');
  for (const half of [PCM.slice(0, 300), PCM.slice(300)]) {
    await page.say({ type: 'chunk', id, pcmBase64: encode(half.buffer), progress: 0.5 });
  }
  await page.say({ type: 'answer', id });
}

test('a first launch shows that there are no projects', async () => {
  await launch();

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a launch locks the screen to landscape', async () => {
  await launch();

  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
});

test('a new project reaches the web view', async () => {
  await launchIntoNewProject();

  await waitFor(() => expect(page.engineState().project).toMatchObject({ tempo: 120 }));
});

test('a key reaches the web view', async () => {
  await launchIntoNewProject();
  await layOut(screen.getByTestId('keys'), 1000, 100);

  await touchKey(60);

  expect(page.received('noteOn')).toMatchObject([{ player: 'keyboard', note: 60 }]);
});

test('the screen stays on while the transport runs', async () => {
  await launchIntoNewProject();

  await press('Play');

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('the screen may sleep again after Stop', async () => {
  await launchIntoNewProject();
  await press('Play');

  await press('Stop');

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('a capture is written to the document folder', async () => {
  await launchIntoNewProject();

  await captureDrum();

  const [{ sampleUri }] = page.received('setSample');
  expect(await new File(Paths.document, sampleUri).base64()).toBe(WAV_BASE64);
});

test('a captured drum is sent to the web view again after a restart', async () => {
  await launchIntoNewProject();
  await captureDrum();

  await restart();
  await press(/^Open /);

  await waitFor(() =>
    expect(page.received('setSample')).toMatchObject([{ wavBase64: WAV_BASE64 }])
  );
});

test('an edit is still there after a restart', async () => {
  await launchIntoNewProject();
  await turn(screen.getByLabelText('Swing'), 100);

  await restart();
  await press(/^Open /);

  await waitFor(() => expect(page.engineState().project).toMatchObject({ swing: 50 }));
});

describe('Save to Files', () => {
  testOn('ios', 'offers the whole bounce as a WAV file', async () => {
    await launchAndBounce();

    await press('Save to Files');

    const [uri] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/\.wav$/);
    expect(await new File(uri).base64()).toBe(WAV_BASE64);
  });

  testOn('ios', 'offers the file again after the share sheet was closed', async () => {
    await launchAndBounce();
    await press('Save to Files');

    await press('Save to Files');

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  testOn('android', 'puts the whole bounce in the picked folder', async () => {
    await launchAndBounce();

    await press('Save to Files');

    expect(await downloads.list()[0].base64()).toBe(WAV_BASE64);
  });

  testOn('android', 'numbers a name that the folder already has', async () => {
    await launchAndBounce();
    await press('Save to Files');
    const [name] = downloadedNames();

    await press('Save to Files');

    expect(downloadedNames()).toEqual([name, name.replace('.wav', ' (2).wav')]);
  });

  testOn('android', 'says nothing when the picker is cancelled', async () => {
    await launchAndBounce();
    Directory.pickDirectoryAsync = async () => {
      throw new Error('The file picker was cancelled by the user');
    };

    await press('Save to Files');

    expect(screen.queryByText('Could not save')).toBeNull();
    expect(downloadedNames()).toEqual([]);
  });
});

test('a picked program file is imported', async () => {
  const file = new File(downloads, '1000000042');
  const zipBase64 = await packProgram({ ...patchedProgram(), name: 'Gift' }, null);
  await file.write(zipBase64, { encoding: 'base64' });
  File.pickFileAsync = async () => ({ result: file, canceled: false });
  await launchIntoNewProject();

  await press(/^Program: /);
  await press('Import program');

  expect(await screen.findByLabelText('Program: Gift')).toBeOnTheScreen();
});
