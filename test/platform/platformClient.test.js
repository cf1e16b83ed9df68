import axios from 'axios';
import * as serverLimits from '../../backend/src/limits.js';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_SONG_BYTES,
  MAX_TITLE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../src/constants/mixdownLimits.js';
import { createPlatformClient } from '../../src/services/publishing/platformClient.js';
import { encodeWav } from '../../src/utils/wav.js';
import { startRealPlatform } from './realPlatform.js';
import { startStandInPlatform } from './standInPlatform.js';

const DETAILS = { title: '夜 "Drive"', description: 'Two\nlines', visibility: 'private' };
const SONG = {
  details: DETAILS,
  file: new File([encodeWav(new Int16Array(2 * 44100))], 'song.wav', { type: 'audio/wav' }),
  retryKey: 'export-1',
};

let platform, client;

function connectTo(start) {
  beforeAll(async () => {
    platform = await start();
    client = createPlatformClient(platform.url);
  });
  afterAll(() => platform?.stop());
}

async function register() {
  const login = { email: `${crypto.randomUUID()}@example.com`, password: 'ring modulator' };
  const { accessToken } = await client.register({ ...login, displayName: 'Artist' });
  return { login, token: accessToken };
}

describe.each([
  ['the stand-in', startStandInPlatform],
  ['the real server', startRealPlatform],
])('with %s', (_name, start) => {
  connectTo(start);

  test('signing in gives a token that works', async () => {
    const { accessToken } = await client.signIn((await register()).login);

    expect(await client.listSongs(accessToken)).toEqual(expect.any(Array));
  });

  test('an uploaded song is listed under its link', async () => {
    const { token } = await register();

    const { id, url } = await client.upload(token, SONG);

    const listed = { id, url, title: DETAILS.title, visibility: 'private' };
    expect(await client.listSongs(token)).toContainEqual({
      ...listed,
      durationSec: 1,
      sizeBytes: 176_444,
    });
  });

  test('upload progress reaches the end', async () => {
    const onProgress = jest.fn();

    await client.upload((await register()).token, { ...SONG, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('a song that is taken down is not listed', async () => {
    const { token } = await register();
    const { id } = await client.upload(token, SONG);

    await client.takeDown(token, id);

    expect((await client.listSongs(token)).map((song) => song.id)).not.toContain(id);
  });
});

describe('with the real server alone', () => {
  connectTo(startRealPlatform);

  test('a refused field is named', async () => {
    const refusal = client.register({
      displayName: 'One',
      email: 'a@example.com',
      password: 'short',
    });

    await expect(refusal).rejects.toMatchObject({ status: 400, field: 'password' });
  });

  test('a retry with a corrected title makes no second song', async () => {
    const { token } = await register();
    await client.upload(token, SONG);

    await client.upload(token, { ...SONG, details: { ...DETAILS, title: 'Corrected' } });

    expect(await client.listSongs(token)).toMatchObject([{ title: 'Corrected' }]);
  });

  test.each(['signOut', 'deleteAccount'])('%s ends the token', async (call) => {
    const { token } = await register();

    await client[call](token);

    await expect(client.upload(token, SONG)).rejects.toMatchObject({ status: 401 });
  });
});

describe('when the platform misbehaves', () => {
  connectTo(startStandInPlatform);
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
  );
  afterEach(() => jest.useRealTimers().restoreAllMocks());

  test.each([
    ['a sign-in', () => client.signIn({})],
    ['an upload', () => client.upload('token', SONG)],
  ])('%s that stalls is given up after 10 s', async (_what, call) => {
    platform.answer = 'stall';

    const answer = call();
    jest.advanceTimersByTime(10_000);

    await expect(answer).rejects.toThrow('took too long');
  });

  test('a slow upload goes on for as long as it makes progress', () => {
    const request = jest.spyOn(axios, 'request').mockReturnValue(new Promise(() => {}));
    client.upload('token', { ...SONG, onProgress: jest.fn() });
    const [{ signal, onUploadProgress }] = request.mock.lastCall;

    for (const progress of [0.1, 0.2, 0.3]) {
      jest.advanceTimersByTime(9000);
      onUploadProgress({ progress });
    }

    expect(signal.aborted).toBe(false);
  });

  test("a proxy's error page is reported by its status", async () => {
    jest.spyOn(axios, 'request').mockRejectedValue({ response: { status: 502, data: '<html>' } });

    await expect(client.listSongs('token')).rejects.toThrow('answered with error 502');
  });

  test("a Wi-Fi network's own page is not taken for a published song", async () => {
    jest.spyOn(axios, 'request').mockResolvedValue({ data: '<html>' });

    await expect(client.upload('token', SONG)).rejects.toThrow('Cannot read');
  });
});

test('the app and the server state the same limits', () => {
  expect({ ...serverLimits }).toMatchObject({
    MAX_SONG_BYTES,
    MAX_TITLE_LENGTH,
    MAX_DESCRIPTION_LENGTH,
    MIN_PASSWORD_LENGTH,
  });
});
