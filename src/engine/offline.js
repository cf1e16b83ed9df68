// What drum captures, bounces and the render command share.
import { FILE_SAMPLE_RATE } from '../constants/studio.js';
import { createProject } from '../model/project.js';
import { Engine } from './Engine.js';

const FADE_FRAMES = Math.round(0.05 * FILE_SAMPLE_RATE);

/** A blank project that is only ever played, with `changes` in place of its own fields. */
export function scratchProject(changes) {
  return {
    ...createProject({ name: 'Scratch', createId: () => 'scratch', now: null }),
    ...changes,
  };
}

/** An engine whose first frame starts one note of `program` on the keyboard voice. */
export function engineForNote({ program, note, gateSeconds }, tempo) {
  const engine = new Engine(FILE_SAMPLE_RATE);
  engine.setProject(scratchProject({ program, tempo }));
  engine.playNoteOffline(note, gateSeconds);
  return engine;
}

/** Fades whatever part of the two channels lies just before their frame `cutFrame`. */
export function fadeBeforeCut(left, right, cutFrame) {
  const end = Math.min(cutFrame, left.length);
  for (let frame = Math.max(0, cutFrame - FADE_FRAMES); frame < end; frame++) {
    const gain = (cutFrame - 1 - frame) / FADE_FRAMES;
    left[frame] *= gain;
    right[frame] *= gain;
  }
}
