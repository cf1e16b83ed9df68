import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { reasonOf, StartupError } from './errors.js';

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 5000;

async function withClient(pool, work) {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

/** A connection pool to a database whose tables are up to date. */
export async function openDatabase(databaseUrl, log) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // Without listeners, a restart of PostgreSQL would end this process. The pool reports only on
  // idle connections, so each one has its own listener too.
  const logLoss = (error) => log.warn(`Lost a database connection: ${reasonOf(error)}`);
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  try {
    await withClient(pool, (dbClient) =>
      runner({
        dbClient,
        dir: MIGRATIONS_DIR,
        direction: 'up',
        migrationsTable: 'migrations',
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: (line) => log.info(line),
      })
    );
  } catch (error) {
    await pool.end();
    throw new StartupError(`Cannot use PostgreSQL at DATABASE_URL: ${reasonOf(error)}.`);
  }
  return pool;
}

export function inTransaction(pool, work) {
  return withClient(pool, async (client) => {
    await client.query('BEGIN');
    try {
      const result = await work(client);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK');
      throw error;
    }
  });
}
