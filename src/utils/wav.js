// Every audio file that the app writes is 16-bit stereo WAV at 44.1 kHz. "PCM" is its data: an
// Int16Array of left and right samples in turn.
import { FILE_SAMPLE_RATE } from '../constants/studio.js';

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_FRAME = 4;
export const PCM_FULL_SCALE = 32767;

const CHANNEL_COUNT = 2;
const BITS_PER_SAMPLE = 16;
const FORMAT_CHUNK_BYTES = 16;
const INTEGER_FORMAT = 1;

export function wavHeader(dataBytes) {
  const bytes = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  const setTag = (offset, tag) => bytes.set(new TextEncoder().encode(tag), offset);
  setTag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  setTag(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, INTEGER_FORMAT, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, FILE_SAMPLE_RATE, true);
  view.setUint32(28, FILE_SAMPLE_RATE * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, BITS_PER_SAMPLE, true);
  setTag(36, 'data');
  view.setUint32(40, dataBytes, true);
  return bytes;
}

// Math.round branches on the fraction, which no processor can predict, and takes twice as long.
const toPcmValue = (level) => Math.floor(Math.max(-1, Math.min(1, level)) * PCM_FULL_SCALE + 0.5);

/** Writes `frames` of two channels into `pcm`, starting at its frame `firstFrame`. */
export function writePcm(left, right, frames, pcm, firstFrame = 0) {
  for (let frame = 0, at = CHANNEL_COUNT * firstFrame; frame < frames; frame++) {
    pcm[at++] = toPcmValue(left[frame]);
    pcm[at++] = toPcmValue(right[frame]);
  }
}

export function encodeWav(pcm) {
  const bytes = new Uint8Array(WAV_HEADER_BYTES + pcm.byteLength);
  bytes.set(wavHeader(pcm.byteLength));
  new Int16Array(bytes.buffer, WAV_HEADER_BYTES).set(pcm);
  return bytes.buffer;
}

/** The PCM of a file that `encodeWav` wrote. One that was cut short gives its whole frames. */
export function decodeWav(buffer) {
  const frames = Math.floor((buffer.byteLength - WAV_HEADER_BYTES) / BYTES_PER_FRAME);
  if (frames <= 0) return new Int16Array(0);
  return new Int16Array(buffer, WAV_HEADER_BYTES, frames * CHANNEL_COUNT);
}
