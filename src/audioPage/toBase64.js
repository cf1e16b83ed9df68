// A call takes only so many arguments.
const BYTES_PER_CALL = 8192;

/** Base64 of a typed array's bytes, in a third of the time that base64-arraybuffer takes. */
export function toBase64({ buffer, byteOffset, byteLength }) {
  const bytes = new Uint8Array(buffer, byteOffset, byteLength);
  let binary = '';
  for (let at = 0; at < bytes.length; at += BYTES_PER_CALL) {
    binary += String.fromCharCode.apply(null, bytes.subarray(at, at + BYTES_PER_CALL));
  }
  return btoa(binary);
}
