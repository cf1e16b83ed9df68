import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { Refusal } from '../errors.js';
import { parseInput, songInput } from '../inputs.js';
import { MAX_FORM_BYTES, MAX_SONG_BYTES, MEGABYTE } from '../limits.js';
import { notWav, readWavDuration, RIFF_HEADER_BYTES, startsLikeWav } from './wavFile.js';

// The parser cuts a file off quietly, so it lets through one byte more than `saveAudio` accepts.
const PARSER_LIMITS = { fileSize: MAX_SONG_BYTES + 1, fieldSize: MAX_FORM_BYTES, parts: 16 };

export const tooLarge = () =>
  new Refusal(413, `A song can be up to ${MAX_SONG_BYTES / MEGABYTE} MB`, 'file');

const needsOneFile = () => new Refusal(400, 'Attach one WAV file as "file"', 'file');

/** What goes wrong while reading the form is the sender's fault, unlike a full disk. */
async function* fromSender(source) {
  try {
    yield* source;
  } catch (error) {
    throw new Refusal(400, `The upload could not be read: ${error.message}`);
  }
}

async function saveAudio(stream, path) {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  const file = await open(path, 'wx+');
  try {
    for await (const chunk of fromSender(stream)) {
      const holdsHeader = sizeBytes === 0 && chunk.length >= RIFF_HEADER_BYTES;
      if (holdsHeader && !startsLikeWav(chunk)) throw notWav();
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_SONG_BYTES) throw tooLarge();
      hash.update(chunk);
      await file.appendFile(chunk);
    }
    return { sizeBytes, durationSec: await readWavDuration(file), hash: hash.digest('hex') };
  } finally {
    await file.close();
  }
}

/** Streams the form's file to `path`. Its text fields may come before the file or after it. */
export async function receiveUpload(request, path) {
  if (!request.isMultipart()) throw new Refusal(415, 'Send the song as multipart/form-data');
  // The parser would wait for ever on a request that closed before it began to listen.
  if (request.raw.destroyed) throw new Refusal(400, 'The upload was cut off');
  const fields = {};
  let audio = null;

  for await (const part of fromSender(request.parts({ limits: PARSER_LIMITS }))) {
    if (part.type === 'field') fields[part.fieldname] = part.value;
    else if (part.fieldname === 'file' && !audio) audio = await saveAudio(part.file, path);
    else throw needsOneFile();
  }

  if (!audio) throw needsOneFile();
  return { details: parseInput(songInput, fields), audio };
}
