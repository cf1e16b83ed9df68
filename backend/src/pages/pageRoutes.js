import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';
import view from '@fastify/view';
import { Eta } from 'eta';
import { z } from 'zod';
import { Refusal } from '../errors.js';
import { SONGS_PER_PAGE } from '../limits.js';
import { audioFileName } from '../songs/mediaFolder.js';

const folder = (name) => fileURLToPath(new URL(name, import.meta.url));

const pageNumber = z.coerce.number().pipe(z.int32().positive()).catch(1);

const formatDate = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' })
  .format;

function formatDuration(durationSec) {
  const seconds = Math.round(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** What listeners see. `basePath` is the part of the public address that a proxy strips. */
export default async function pageRoutes(app, { songs, media, basePath }) {
  await app.register(serveStatic, { root: folder('assets'), prefix: '/assets/' });
  await app.register(view, {
    engine: { eta: new Eta() },
    root: folder('views'),
    production: true,
    defaultContext: { basePath, formatDate, formatDuration },
  });

  app.setNotFoundHandler(async (request, reply) => {
    if (request.headers.accept?.includes('text/html')) return reply.code(404).viewAsync('missing');
    throw new Refusal(404, 'Nothing is at this address');
  });

  app.get('/', async (request, reply) => {
    const page = pageNumber.parse(request.query.page);
    const offset = (page - 1) * SONGS_PER_PAGE;
    const found = await songs.listPublic({ offset, limit: SONGS_PER_PAGE + 1 });
    return reply.viewAsync('front', {
      page,
      songs: found.slice(0, SONGS_PER_PAGE),
      hasOlder: found.length > SONGS_PER_PAGE,
    });
  });

  const withSong = (respond) => async (request, reply) => {
    const song = await songs.find(request.params.id);
    if (!song) return reply.callNotFound();
    // A song that is taken down must not live on in a cache.
    reply.header('Cache-Control', 'private, no-cache');
    if (song.visibility === 'private') reply.header('X-Robots-Tag', 'noindex');
    return respond(song, reply);
  };

  app.get(
    '/songs/:id',
    withSong((song, reply) => reply.viewAsync('song', { song }))
  );

  app.get(
    '/songs/:id/audio.wav',
    withSong((song, reply) =>
      reply.sendFile(audioFileName(song.id), media.folder, { cacheControl: false })
    )
  );
}
