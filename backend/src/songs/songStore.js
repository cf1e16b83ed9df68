import { lockAccount } from '../accounts/accountStore.js';
import { inTransaction } from '../database.js';
import { Refusal } from '../errors.js';
import { isSongId } from '../inputs.js';
import { MAX_FORM_BYTES, MEGABYTE } from '../limits.js';

const SELECT_SONGS = `
  SELECT songs.id, title, description, visibility, display_name AS artist,
    size_bytes AS "sizeBytes", duration_sec AS "durationSec", songs.created_at AS "createdAt"
  FROM songs JOIN accounts ON accounts.id = account_id`;

const NEWEST_FIRST = 'ORDER BY songs.created_at DESC, songs.id';

export function createSongStore({ pool, media, quotaBytes }) {
  async function checkQuota(database, accountId, sizeBytes) {
    const { rows } = await database.query(
      'SELECT coalesce(sum(size_bytes), 0) AS used FROM songs WHERE account_id = $1',
      [accountId]
    );
    if (Number(rows[0].used) + sizeBytes <= quotaBytes) return;
    const quota = `${quotaBytes / MEGABYTE} MB`;
    throw new Refusal(413, `An account can hold ${quota} of songs. Take one down to make room.`);
  }

  return {
    /** Refuses from a request's length alone, unless it may be a retry of a stored song. */
    async checkRoomFor(accountId, requestBytes) {
      const leastFileBytes = requestBytes - MAX_FORM_BYTES;
      const sameSize = await pool.query(
        'SELECT FROM songs WHERE account_id = $1 AND size_bytes BETWEEN $2 AND $3 LIMIT 1',
        [accountId, leastFileBytes, requestBytes]
      );
      if (sameSize.rowCount === 0) await checkQuota(pool, accountId, leastFileBytes);
    },

    /** Stores a received upload and gives its id, or that of the song it is a retry of. */
    add({ id, accountId, retryKey, details, audio }) {
      return inTransaction(pool, async (client) => {
        await lockAccount(client, accountId);
        const song = [accountId, retryKey, details.title, details.description, details.visibility];
        const earlier = await client.query(
          `UPDATE songs SET title = $3, description = $4, visibility = $5
           WHERE account_id = $1 AND retry_key = $2 RETURNING id`,
          song
        );
        if (earlier.rowCount > 0) return earlier.rows[0].id;

        await checkQuota(client, accountId, audio.sizeBytes);
        await client.query(
          `INSERT INTO songs
             (account_id, retry_key, title, description, visibility, id, size_bytes, duration_sec)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
          [...song, id, audio.sizeBytes, audio.durationSec]
        );
        await media.keepIncoming(id);
        return id;
      });
    },

    async find(id) {
      if (!isSongId(id)) return null;
      const { rows } = await pool.query(`${SELECT_SONGS} WHERE songs.id = $1`, [id]);
      return rows[0] ?? null;
    },

    async listOwn(accountId) {
      const query = `${SELECT_SONGS} WHERE account_id = $1 ${NEWEST_FIRST}`;
      return (await pool.query(query, [accountId])).rows;
    },

    async listPublic({ limit, offset }) {
      const query = `${SELECT_SONGS} WHERE visibility = 'public' ${NEWEST_FIRST} LIMIT $1 OFFSET $2`;
      return (await pool.query(query, [limit, offset])).rows;
    },

    /** False if the account has no such song. */
    async remove(accountId, id) {
      if (!isSongId(id)) return false;
      const { rows } = await pool.query(
        'DELETE FROM songs WHERE account_id = $1 AND id = $2 RETURNING id',
        [accountId, id]
      );
      if (rows.length === 0) return false;
      await media.remove(rows[0].id);
      return true;
    },
  };
}
