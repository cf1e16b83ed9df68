import { decode } from 'base64-arraybuffer';
import { outlineOf } from '../../model/sampleOutline.js';
import { decodeWav } from '../../utils/wav.js';

/** Gives a function from a sampleUri to its outline. A sample never changes, so it is read once. */
export function createOutlineReader(files) {
  const outlines = new Map();
  return async (sampleUri) => {
    if (!outlines.has(sampleUri)) {
      outlines.set(sampleUri, outlineOf(decodeWav(decode(await files.readBase64(sampleUri)))));
    }
    return outlines.get(sampleUri);
  };
}
