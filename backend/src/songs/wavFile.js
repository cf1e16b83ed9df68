import { Refusal } from '../errors.js';

export const RIFF_HEADER_BYTES = 12;

const CHUNK_HEADER_BYTES = 8;
const FORMAT_BYTES = 16;
const MAX_CHUNKS_BEFORE_AUDIO = 64;

// Integer, floating-point and "extensible" PCM: the kinds that browsers play.
const PCM_FORMATS = [1, 3, 0xfffe];
const SAMPLE_BITS = [8, 16, 24, 32];

export const notWav = () => new Refusal(415, 'That file is not a PCM WAV file', 'file');

const tagAt = (bytes, offset) => bytes.toString('latin1', offset, offset + 4);

export const startsLikeWav = (bytes) => tagAt(bytes, 0) === 'RIFF' && tagAt(bytes, 8) === 'WAVE';

async function readAt(file, position, length) {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  if (bytesRead < length) throw notWav();
  return buffer;
}

function parseFormat(bytes) {
  const channelCount = bytes.readUInt16LE(2);
  const sampleRate = bytes.readUInt32LE(4);
  const sampleBits = bytes.readUInt16LE(14);
  const isPcm = PCM_FORMATS.includes(bytes.readUInt16LE(0)) && SAMPLE_BITS.includes(sampleBits);
  if (!isPcm || channelCount === 0 || sampleRate === 0) throw notWav();
  return { sampleRate, frameBytes: (channelCount * sampleBits) / 8 };
}

/** The length in seconds of an open WAV file. Anything else is refused. */
export async function readWavDuration(file) {
  if (!startsLikeWav(await readAt(file, 0, RIFF_HEADER_BYTES))) throw notWav();
  const { size } = await file.stat();
  let position = RIFF_HEADER_BYTES;
  let format = null;

  for (let count = 0; count < MAX_CHUNKS_BEFORE_AUDIO; count++) {
    const header = await readAt(file, position, CHUNK_HEADER_BYTES);
    const tag = tagAt(header, 0);
    const chunkBytes = header.readUInt32LE(4);
    position += CHUNK_HEADER_BYTES;

    if (tag === 'fmt ') format = parseFormat(await readAt(file, position, FORMAT_BYTES));
    if (tag === 'data' && format) {
      // A program that writes to a pipe cannot know the length, and claims the most it can.
      const frames = Math.floor(Math.min(chunkBytes, size - position) / format.frameBytes);
      if (frames === 0) throw new Refusal(415, 'That WAV file holds no audio', 'file');
      return frames / format.sampleRate;
    }
    // Chunks are padded to an even length.
    position += chunkBytes + (chunkBytes % 2);
  }
  throw notWav();
}
