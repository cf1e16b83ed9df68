import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { reasonOf } from '../src/errors.js';

const LINUX_SOCKET_DIR = '/var/run/postgresql';

/** Where a plain `psql` gets in with no password: the socket on Linux, localhost on macOS. */
function localServerUrl() {
  const host =
    process.env.PGHOST ?? (existsSync(LINUX_SOCKET_DIR) ? LINUX_SOCKET_DIR : 'localhost');
  const user = process.env.PGUSER ?? userInfo().username;
  return `postgres:///postgres?${new URLSearchParams({ host, user })}`;
}

const SERVER_URL = process.env.DATABASE_URL?.trim() || localServerUrl();

async function withClient(connectionString, work) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

const runQuery = (url, text, values) =>
  withClient(url, async (client) => (await client.query(text, values)).rows);

/** A new, empty database on the server at DATABASE_URL, or on the local one. */
export async function createTestDatabase() {
  const name = `jackfield_test_${randomBytes(6).toString('hex')}`;
  try {
    await runQuery(SERVER_URL, `CREATE DATABASE ${name}`);
  } catch (error) {
    throw new Error(
      `Start PostgreSQL, or set DATABASE_URL to a server where you may create databases (${reasonOf(error)}).`
    );
  }
  const url = SERVER_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  return {
    url,
    withClient: (work) => withClient(url, work),
    query: (text, values) => runQuery(url, text, values),
    drop: () => runQuery(SERVER_URL, `DROP DATABASE ${name}`),
  };
}
