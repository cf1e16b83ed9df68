import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestDatabase } from '../../backend/testing/testDatabase.js';

/** The server that ships, in a process of its own, with a new database and media folder. */
export async function startRealPlatform({ port = 0, appOrigin = '' } = {}) {
  const database = await createTestDatabase();
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'jackfield-media-'));
  const server = spawn(process.execPath, ['backend/src/main.js'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDir,
      HOST: 'localhost',
      PORT: String(port),
      PUBLIC_URL: '',
      CORS_ORIGINS: appOrigin,
    },
  });
  const exited = once(server, 'exit');

  async function stop() {
    server.kill();
    await exited;
    await database.drop();
    await rm(mediaDir, { recursive: true });
  }

  const [greeting] = await Promise.race([once(server.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(greeting)?.[0];
  if (url) return { url, stop };
  await stop();
  throw new Error('The server did not start');
}
