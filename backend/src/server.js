import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import accountRoutes from './accounts/accountRoutes.js';
import { createAccountStore } from './accounts/accountStore.js';
import { openDatabase } from './database.js';
import { StartupError } from './errors.js';
import { MAX_FORM_BYTES } from './limits.js';
import pageRoutes from './pages/pageRoutes.js';
import { openMediaFolder } from './songs/mediaFolder.js';
import songRoutes from './songs/songRoutes.js';
import { createSongStore } from './songs/songStore.js';

// A phone that loses its signal never closes its connection. This ends its half-sent upload.
const SILENT_CONNECTION_MS = 60_000;
const LONGEST_REQUEST_MS = 2 * 60 * 60_000;

// The pages run no scripts.
const CONTENT_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    baseUri: "'none'",
    frameAncestors: "'none'",
    imgSrc: "'self'",
    mediaSrc: "'self'",
    styleSrc: "'self'",
  },
};

// Clients such as axios name a content type even when they send nothing, which Fastify refuses.
async function ignoreTypeOfEmptyBody({ raw: { headers } }) {
  const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
  if (!hasBody) delete headers['content-type'];
}

function answerError(error, request, reply) {
  if (error.statusCode >= 400 && error.statusCode < 500) {
    reply.code(error.statusCode).headers(error.headers ?? {});
    return reply.send({ message: error.message, field: error.field });
  }
  request.log.error(error);
  return reply.code(500).send({ message: 'The platform had a problem. Try again.' });
}

async function addRoutes(app, settings) {
  const { quotaBytes, publicUrl } = settings;
  const media = await openMediaFolder(settings.mediaDir);
  const pool = await openDatabase(settings.databaseUrl, app.log);
  app.addHook('onClose', () => pool.end());

  const accounts = createAccountStore({ pool, media });
  const songs = createSongStore({ pool, media, quotaBytes });
  const basePath = publicUrl?.replace(new URL(publicUrl).origin, '') ?? '';
  await app.register(accountRoutes, { accounts });
  await app.register(songRoutes, { accounts, songs, media, quotaBytes });
  await app.register(pageRoutes, { songs, media, basePath });

  app.get('/health', async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  });
}

/** Migrates the database and listens. Gives the Fastify instance, which `close()` stops. */
export async function startServer(settings) {
  const { host, port, publicUrl } = settings;
  const app = Fastify({
    // Requests are not logged, since the address of a private song is its only secret.
    logger: { level: 'warn' },
    bodyLimit: MAX_FORM_BYTES,
    connectionTimeout: SILENT_CONNECTION_MS,
    requestTimeout: LONGEST_REQUEST_MS,
    forceCloseConnections: true,
    routerOptions: { ignoreTrailingSlash: true },
    trustProxy: settings.trustedProxies,
  });
  app.decorate('publicUrl', () => publicUrl ?? `http://localhost:${app.server.address().port}`);
  app.decorateRequest('accountId', null);
  app.addHook('onRequest', ignoreTypeOfEmptyBody);
  app.setErrorHandler(answerError);
  await app.register(helmet, { contentSecurityPolicy: CONTENT_POLICY });
  await app.register(cors, { origin: settings.corsOrigins, methods: ['GET', 'POST', 'DELETE'] });
  await addRoutes(app, settings);

  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw new StartupError(`Cannot listen at HOST and PORT: ${error.message}.`);
  }
  return app;
}
