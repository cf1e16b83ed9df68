import { CAPTURE_SECONDS, FILE_SAMPLE_RATE } from '../constants/studio.js';
import { writePcm } from '../utils/wav.js';
import { engineForNote, fadeBeforeCut } from './offline.js';

const CAPTURE_FRAMES = CAPTURE_SECONDS * FILE_SAMPLE_RATE;
const CHUNK_FRAMES = CAPTURE_FRAMES / 40;
// -60 dBFS.
const SILENCE_LEVEL = 0.001;

/**
 * Samples one note of a recipe, `{ program, note, gateSeconds }`, with its insert effect.
 * Returns PCM without its trailing silence, or null if it is all silence.
 */
export function captureDrum(recipe, tempo) {
  const engine = engineForNote(recipe, tempo);
  const left = new Float64Array(CAPTURE_FRAMES);
  const right = new Float64Array(CAPTURE_FRAMES);
  let frames = 0;
  do {
    engine.render(left.subarray(frames), right.subarray(frames), CHUNK_FRAMES);
    frames += CHUNK_FRAMES;
  } while (frames < CAPTURE_FRAMES && engine.isRinging);
  fadeBeforeCut(left, right, CAPTURE_FRAMES);

  const levelAt = (frame) => Math.max(Math.abs(left[frame]), Math.abs(right[frame]));
  while (frames > 0 && levelAt(frames - 1) < SILENCE_LEVEL) frames--;
  if (frames === 0) return null;
  const pcm = new Int16Array(2 * frames);
  writePcm(left, right, frames, pcm);
  return pcm;
}
