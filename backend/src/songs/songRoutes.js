import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { requireSignIn } from '../accounts/requireSignIn.js';
import { Refusal } from '../errors.js';
import { MAX_FORM_BYTES, MAX_SONG_BYTES } from '../limits.js';
import { sha256 } from '../sha256.js';
import { receiveUpload, tooLarge } from './receiveUpload.js';
import { createUploadGate } from './uploadGate.js';

/**
 * The same audio with the same details is a retry. A client that lets its user edit the details
 * between tries sends an Idempotency-Key, which then counts in their place.
 */
const retryKeyOf = (request, { audio, details }) =>
  sha256(JSON.stringify([audio.hash, request.headers['idempotency-key'] || details]));

export default async function songRoutes(app, { accounts, songs, media, quotaBytes }) {
  await app.register(multipart);
  const signedIn = requireSignIn(accounts);
  const admit = createUploadGate(quotaBytes);
  const linkTo = (songId) => `${app.publicUrl()}/songs/${songId}`;

  async function storeUpload(request) {
    const id = randomUUID();
    try {
      const upload = await receiveUpload(request, media.incomingPath(id));
      const retryKey = retryKeyOf(request, upload);
      return await songs.add({ id, accountId: request.accountId, retryKey, ...upload });
    } finally {
      // Phones read no answer until they have sent everything, so the rest is read and dropped.
      request.raw.unpipe().resume();
      await media.discardIncoming(id);
    }
  }

  app.post('/songs', signedIn, async (request, reply) => {
    const { accountId } = request;
    const statedBytes = Number(request.headers['content-length'] ?? 0);
    if (statedBytes > MAX_SONG_BYTES + MAX_FORM_BYTES) throw tooLarge();
    await songs.checkRoomFor(accountId, statedBytes);

    const bytes = statedBytes || MAX_SONG_BYTES;
    const id = await admit({ accountId, bytes }, () => storeUpload(request));
    return reply.code(201).send({ id, url: linkTo(id) });
  });

  app.get('/songs', signedIn, async (request) => {
    const own = await songs.listOwn(request.accountId);
    return own.map((song) => ({ ...song, url: linkTo(song.id) }));
  });

  app.delete('/songs/:id', signedIn, async (request, reply) => {
    const wasRemoved = await songs.remove(request.accountId, request.params.id);
    if (!wasRemoved) throw new Refusal(404, 'You have no such song');
    return reply.code(204).send();
  });
}
