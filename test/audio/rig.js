// Plays the real engine in tests. Every render gives `{ left, right }`, where 1 is full scale.
import { produce } from 'immer';
import { BLOCK_FRAMES } from '../../src/engine/block.js';
import { Bounce } from '../../src/engine/Bounce.js';
import { Engine } from '../../src/engine/Engine.js';
import { engineForNote } from '../../src/engine/offline.js';
import { PCM_FULL_SCALE, writePcm } from '../../src/utils/wav.js';
import { RATE } from './measure.js';

// Longer than the half second in which voices settle after an edit.
const REST_SECONDS = 0.6;

export function renderFrames(engine, frames) {
  const [left, right] = [new Float64Array(frames), new Float64Array(frames)];
  engine.render(left, right, frames);
  return { left, right };
}

/** One note of a program on the keyboard voice, from the first frame. */
export function renderNote(program, { note = 60, holdSeconds = 1, seconds = 2, tempo = 120 } = {}) {
  const engine = engineForNote({ program, note, gateSeconds: holdSeconds }, tempo);
  return renderFrames(engine, Math.round(seconds * RATE));
}

/** A whole bounce. `samples` holds PCM by sampleUri. */
export function renderBounce(project, { samples = {}, kind = 'songBounce', includeTail } = {}) {
  const bounce = new Bounce({
    project,
    samples: new Map(Object.entries(samples)),
    kind,
    includeTail,
  });
  const pcm = new Int16Array(2 * bounce.maxFrames);
  return fromPcm(pcm.subarray(0, 2 * bounce.render(pcm)));
}

/** An engine with `project` open and at rest, as the app has it before a finger lands. */
export function openRig(project, { samples = {}, rate = RATE } = {}) {
  const engine = new Engine(rate);
  const rig = {
    engine,
    /** Rounds up to whole blocks, so that the next call takes effect on the next frame heard. */
    listen: (seconds) =>
      renderFrames(engine, BLOCK_FRAMES * Math.ceil((seconds * rate) / BLOCK_FRAMES)),
    play(seconds) {
      engine.play();
      return rig.listen(seconds);
    },
    edit(change) {
      engine.setProject(produce(engine.project, (draft) => void change(draft)));
    },
  };
  for (const [sampleUri, pcm] of Object.entries(samples)) engine.setSample(sampleUri, pcm);
  engine.setProject(project);
  rig.listen(REST_SECONDS);
  return rig;
}

export function toPcm({ left, right = left }) {
  const pcm = new Int16Array(2 * left.length);
  writePcm(left, right, left.length, pcm);
  return pcm;
}

export function fromPcm(pcm) {
  const side = (offset) =>
    new Float64Array(pcm.length / 2).map((_, frame) => pcm[2 * frame + offset] / PCM_FULL_SCALE);
  return { left: side(0), right: side(1) };
}
