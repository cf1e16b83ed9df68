export const SECOND_BYTES = 176_400;

export function chunk(tag, body, statedBytes = body.length) {
  const header = Buffer.alloc(8);
  header.write(tag);
  header.writeUInt32LE(statedBytes, 4);
  return Buffer.concat([header, body, Buffer.alloc(body.length % 2)]);
}

/** 16-bit stereo at 44.1 kHz. Format 1 is PCM. */
export function formatChunk(format = 1) {
  const body = Buffer.alloc(16);
  body.writeUInt16LE(format, 0);
  body.writeUInt16LE(2, 2);
  body.writeUInt32LE(44_100, 4);
  body.writeUInt32LE(SECOND_BYTES, 8);
  body.writeUInt16LE(4, 12);
  body.writeUInt16LE(16, 14);
  return chunk('fmt ', body);
}

export const riff = (...chunks) => chunk('RIFF', Buffer.concat([Buffer.from('WAVE'), ...chunks]));

/** A WAV file. Files with different `fill` bytes are different songs. */
export const wavBytes = ({ dataBytes = SECOND_BYTES, fill = 1 } = {}) =>
  riff(formatChunk(), chunk('data', Buffer.alloc(dataBytes, fill)));
