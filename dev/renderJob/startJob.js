import { FILE_SAMPLE_RATE } from '../../src/constants/studio.js';
import { BLOCK_FRAMES, createBlock } from '../../src/engine/block.js';
import { engineForNote } from '../../src/engine/offline.js';
import { writePcm } from '../../src/utils/wav.js';

/**
 * Starts on a job from `parseJob`. Returns its length in `frames`, and `render(pcm)`, which writes
 * the next frames and returns how many: 0 at the end.
 */
export function startJob({ recipe, tempo, seconds }) {
  const engine = engineForNote(recipe, tempo);
  const [left, right] = [createBlock(), createBlock()];
  const frames = Math.round(seconds * FILE_SAMPLE_RATE);
  let framesLeft = frames;

  function render(pcm) {
    const count = Math.min(framesLeft, pcm.length / 2);
    for (let done = 0; done < count; done += BLOCK_FRAMES) {
      const blockFrames = Math.min(BLOCK_FRAMES, count - done);
      engine.render(left, right, blockFrames);
      writePcm(left, right, blockFrames, pcm, done);
    }
    framesLeft -= count;
    return count;
  }

  return { frames, render };
}
