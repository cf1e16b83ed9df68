import mapValues from 'lodash/mapValues.js';
import { FILE_SAMPLE_RATE } from '../../src/constants/studio.js';
import { BLOCK_FRAMES, createBlock } from '../../src/engine/block.js';
import { Bounce } from '../../src/engine/Bounce.js';
import { captureDrum } from '../../src/engine/capture.js';
import { engineForNote } from '../../src/engine/offline.js';
import { writePcm } from '../../src/utils/wav.js';

/**
 * Starts on a job from `parseJob`. Returns its length in `frames`, and `render(pcm)`, which writes
 * the next frames and returns how many: 0 at the end.
 */
export const startJob = (job) => (job.project ? startSong(job.project) : startNote(job));

/** The PCM of each of a project's recipes, by its sampleUri. */
export const captureKit = ({ recipes, tempo }) =>
  mapValues(recipes, (recipe) => captureDrum(recipe, tempo));

function startSong(project) {
  const samples = new Map(Object.entries(captureKit(project)));
  const bounce = new Bounce({ project, samples, kind: 'songBounce', includeTail: false });
  return { frames: bounce.maxFrames, render: (pcm) => bounce.render(pcm) };
}

function startNote({ recipe, tempo, seconds }) {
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
