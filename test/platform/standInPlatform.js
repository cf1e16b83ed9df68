import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';

const HOUR_MS = 3_600_000;

const MESSAGES = {
  401: 'The stand-in does not know you',
  403: 'The stand-in has suspended you',
  500: 'The stand-in is out of order',
};

/**
 * A platform that signs anyone in and keeps songs in memory. Set `answer` to 401, 403, 500 or
 * 'stall' to make every call end that way, and back to 201 to make calls succeed.
 */
export async function startStandInPlatform({ port = 0 } = {}) {
  const app = Fastify({ forceCloseConnections: true });
  const platform = {
    answer: 201,
    sessionMs: HOUR_MS,
    calls: [],
    songs: [],
    stop: () => app.close(),
  };

  await app.register(cors, { methods: ['GET', 'POST', 'DELETE'] });
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: Infinity },
  });
  app.addContentTypeParser('*', async () => null);

  app.addHook('preHandler', async ({ method, url, headers }, reply) => {
    platform.calls.push({ route: `${method} ${url}`, authorization: headers.authorization });
    if (platform.answer === 'stall') return reply.hijack();
    const message = MESSAGES[platform.answer];
    return message && reply.code(platform.answer).send({ message });
  });

  const signIn = async ({ body }) => ({
    accessToken: 'stand-in-token',
    userDisplay: body.displayName ?? body.email,
    expiresAt: new Date(Date.now() + platform.sessionMs).toISOString(),
  });
  const removing = (isRemoved) => async (request, reply) => {
    platform.songs = platform.songs.filter((song) => !isRemoved(song, request.params));
    return reply.code(204).send();
  };

  app.post('/auth/register', signIn);
  app.post('/auth/login', signIn);
  app.post('/auth/logout', async (_request, reply) => reply.code(204).send());
  app.delete(
    '/account',
    removing(() => true)
  );
  app.delete(
    '/songs/:id',
    removing((song, { id }) => song.id === id)
  );
  app.get('/songs', async () => platform.songs);

  app.post('/songs', async ({ id, body: { file, ...details } }, reply) => {
    const url = `${platform.url}/songs/${id}`;
    platform.songs.push({ ...details, id, url, sizeBytes: file.length, durationSec: 1 });
    return reply.code(201).send({ id, url });
  });

  platform.url = await app.listen({ host: 'localhost', port });
  return platform;
}
