import { randomBytes } from 'node:crypto';
import { inTransaction } from '../database.js';
import { Refusal } from '../errors.js';
import { SESSION_DAYS } from '../limits.js';
import { sha256 } from '../sha256.js';
import { hashPassword, matchesHash } from './passwords.js';

const TOKEN_BYTES = 32;

const signedOut = () => new Refusal(401, 'Your session has ended. Sign in again.');

/** Makes other changes to this account's songs wait until the client's transaction ends. */
export async function lockAccount(client, accountId) {
  const found = await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [accountId]);
  if (found.rowCount === 0) throw signedOut();
}

export function createAccountStore({ pool, media }) {
  return {
    async register({ email, password, displayName }) {
      const { rows } = await pool.query(
        `INSERT INTO accounts (email, display_name, password_hash) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO NOTHING RETURNING id`,
        [email, displayName, await hashPassword(password)]
      );
      if (rows.length === 0) throw new Refusal(409, 'That email already has an account', 'email');
      return { id: rows[0].id, displayName };
    },

    /** The account, or null if the email or the password is wrong. */
    async findByCredentials({ email, password }) {
      const { rows } = await pool.query(
        'SELECT id, display_name, password_hash FROM accounts WHERE email = $1',
        [email]
      );
      if (rows.length === 0) {
        // An unknown email takes as long to answer as a wrong password.
        await hashPassword(password);
        return null;
      }
      const isRight = await matchesHash(password, rows[0].password_hash);
      return isRight ? { id: rows[0].id, displayName: rows[0].display_name } : null;
    },

    async startSession(account) {
      const accessToken = randomBytes(TOKEN_BYTES).toString('base64url');
      await pool.query('DELETE FROM sessions WHERE expires_at <= now()');
      const { rows } = await pool.query(
        `INSERT INTO sessions (token_hash, account_id, expires_at)
         VALUES ($1, $2, now() + make_interval(days => $3)) RETURNING expires_at`,
        [sha256(accessToken), account.id, SESSION_DAYS]
      );
      return { accessToken, userDisplay: account.displayName, expiresAt: rows[0].expires_at };
    },

    /** The id of the account that holds this token. */
    async authenticate(accessToken) {
      const { rows } = await pool.query(
        'SELECT account_id FROM sessions WHERE token_hash = $1 AND expires_at > now()',
        [sha256(accessToken)]
      );
      if (rows.length === 0) throw signedOut();
      return rows[0].account_id;
    },

    async endSession(accessToken) {
      await pool.query('DELETE FROM sessions WHERE token_hash = $1', [sha256(accessToken)]);
    },

    async remove(accountId) {
      const songs = await inTransaction(pool, async (client) => {
        await lockAccount(client, accountId);
        const owned = await client.query('SELECT id FROM songs WHERE account_id = $1', [accountId]);
        await client.query('DELETE FROM accounts WHERE id = $1', [accountId]);
        return owned.rows;
      });
      for (const { id } of songs) await media.remove(id);
    },
  };
}
