import axios from 'axios';
import debounce from 'lodash/debounce.js';
import { z } from 'zod';
import { signInAnswer } from '../../model/formats/sessionFormat.js';

const PATIENCE_MS = 10_000;

const publishedSong = z.object({ id: z.string(), url: z.string().regex(/^https?:\/\//) });
const ownSongs = z.array(
  publishedSong.extend({
    title: z.string(),
    visibility: z.enum(['public', 'private']),
    durationSec: z.number(),
    sizeBytes: z.number(),
  })
);
const refusal = z.object({ message: z.string().min(1), field: z.string().optional() });

/** A failed call, with a message for the user. A refusal has its `status`, and may name a `field`. */
class PlatformError extends Error {
  constructor({ message, status, field }, cause) {
    super(message, { cause });
    this.status = status;
    this.field = field;
  }
}

function describeFailure({ response }, hasTimedOut) {
  if (hasTimedOut) return { message: 'The platform took too long to answer.' };
  if (!response?.status) return { message: 'Cannot reach the platform. Check your connection.' };
  const { status, data } = response;
  const unexplained = { message: `The platform answered with error ${status}.` };
  return { status, ...refusal.catch(unexplained).parse(data) };
}

/** The calls of the publishing server's API, which `docs/server.md` describes. */
export function createPlatformClient(baseURL) {
  // Not axios's own timeout: on Android it covers the whole call, and would end every long upload.
  async function send({ token, headers, signal, onProgress, ...request }) {
    const controller = new AbortController();
    const giveUpSoon = debounce(() => controller.abort(), PATIENCE_MS);
    signal?.addEventListener('abort', () => controller.abort());
    if (signal?.aborted) controller.abort();

    function handleProgress({ progress = 0 }) {
      giveUpSoon();
      onProgress(progress);
    }

    giveUpSoon();
    try {
      const { data } = await axios.request({
        ...request,
        baseURL,
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
        signal: controller.signal,
        onUploadProgress: onProgress && handleProgress,
      });
      return data;
    } catch (error) {
      const hasTimedOut = controller.signal.aborted && !signal?.aborted;
      throw new PlatformError(describeFailure(error, hasTimedOut), error);
    } finally {
      giveUpSoon.cancel();
    }
  }

  // A Wi-Fi network's sign-in page answers any request with 200.
  async function ask(schema, request) {
    const { data, error } = schema.safeParse(await send(request));
    if (error) throw new PlatformError({ message: "Cannot read the platform's answer." }, error);
    return data;
  }

  return {
    register: (data) => ask(signInAnswer, { method: 'post', url: '/auth/register', data }),
    signIn: (data) => ask(signInAnswer, { method: 'post', url: '/auth/login', data }),
    signOut: (token) => send({ method: 'post', url: '/auth/logout', token }),
    deleteAccount: (token) => send({ method: 'delete', url: '/account', token }),
    listSongs: (token) => ask(ownSongs, { url: '/songs', token }),
    takeDown: (token, songId) =>
      send({ method: 'delete', url: `/songs/${encodeURIComponent(songId)}`, token }),

    /** Uploads with the same `retryKey` are one song. `onProgress` gets 0 to 1. */
    upload(token, { details, file, retryKey, signal, onProgress }) {
      const data = new FormData();
      for (const [name, value] of Object.entries({ ...details, file })) data.append(name, value);
      const headers = { 'Idempotency-Key': retryKey };
      const request = { method: 'post', url: '/songs', data, headers };
      return ask(publishedSong, { ...request, token, signal, onProgress });
    },
  };
}
