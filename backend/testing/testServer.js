import { mkdtemp, readdir, rm } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, afterEach, before, beforeEach } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startServer } from '../src/server.js';
import { readSettings } from '../src/settings.js';
import { createTestDatabase } from './testDatabase.js';
import { wavBytes } from './wavBytes.js';

export const ARTIST = { email: 'one@example.com', password: 'ring modulator', displayName: 'One' };
export const OTHER_ARTIST = { ...ARTIST, email: 'two@example.com', displayName: 'Two' };

const partOf = (disposition) => `--part\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
const FORM_UP_TO_FILE = [
  `${partOf('name="title"')}Drone`,
  `${partOf('name="visibility"')}public`,
  partOf('name="file"; filename="song.wav"'),
].join('\r\n');

/** A form with its parts in the order given. Those set to undefined are left out. */
export function formOf(parts) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (Buffer.isBuffer(value)) form.append(name, new Blob([value]), 'song.wav');
    else if (value !== undefined) form.append(name, value);
  }
  return form;
}

export async function eventually(isTrue) {
  for (let tries = 0; !(await isTrue()); tries++) {
    if (tries === 1000) throw new Error(`Never true: ${isTrue}`);
    await sleep(20);
  }
}

/** Gives each test of the file a newly started server with no accounts and no files. */
export function serverPerTest() {
  let database, mediaDir, app;
  const origin = () => `http://127.0.0.1:${app.server.address().port}`;

  async function start(environment) {
    const own = { DATABASE_URL: database.url, MEDIA_DIR: mediaDir, HOST: '127.0.0.1', PORT: '0' };
    app = await startServer(readSettings({ ...own, ...environment }));
  }

  before(async () => {
    database = await createTestDatabase();
  });
  beforeEach(async () => {
    mediaDir = await mkdtemp(path.join(tmpdir(), 'jackfield-media-'));
    await start();
  });
  afterEach(async () => {
    await app.close();
    await database.query('DELETE FROM accounts');
    await rm(mediaDir, { recursive: true, force: true });
  });
  after(() => database.drop());

  async function call(method, route, { token, json, body, headers } = {}) {
    const response = await fetch(origin() + route, {
      method,
      body: json ? JSON.stringify(json) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = isJson ? JSON.parse(bytes) : bytes.toString();
    return { status: response.status, headers: response.headers, bytes, body: answer };
  }

  return {
    call,
    query: (text, values) => database.query(text, values),
    mediaPath: (name = '') => path.join(mediaDir, name),
    mediaFiles: () => readdir(mediaDir),
    register: (json = ARTIST) => call('POST', '/auth/register', { json }),
    signIn: (json = ARTIST, headers = {}) => call('POST', '/auth/login', { json, headers }),
    songsOf: async (token) => (await call('GET', '/songs', { token })).body,

    async restart(environment) {
      await app.close();
      await start(environment);
    },

    /** Locks the sessions table for as long as `work` takes. */
    whileTokenChecksWait: (work) =>
      database.withClient(async (client) => {
        const waiting = `SELECT FROM pg_locks WHERE relation = 'sessions'::regclass AND NOT granted`;
        await client.query('BEGIN; LOCK sessions');
        await work(async () => (await client.query(waiting)).rowCount > 0);
      }),

    async newToken(artist) {
      return (await this.register(artist)).body.accessToken;
    },

    upload(token, parts, headers) {
      const song = { title: 'Drone', description: '', visibility: 'public', file: wavBytes() };
      return call('POST', '/songs', { token, headers, body: formOf({ ...song, ...parts }) });
    },

    /** Sends the start of a file and leaves the request open. `answer` is null if it is cut off. */
    beginUpload(token, bytes, headers) {
      const request = http.request(`${origin()}/songs`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'multipart/form-data; boundary=part',
          ...headers,
        },
      });
      const answer = new Promise((resolve) => {
        request.on('response', ({ statusCode }) => resolve(statusCode));
        request.on('error', () => resolve(null));
      });
      request.write(FORM_UP_TO_FILE);
      request.write(bytes);
      return {
        answer,
        finish: () => request.end('\r\n--part--\r\n'),
        cut: () => request.destroy(),
      };
    },
  };
}
