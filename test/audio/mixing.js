// Plays test signals through the mixer.
import { BLOCK_FRAMES } from '../../src/engine/block.js';
import { Mixer } from '../../src/engine/mixing/Mixer.js';
import { blankProject } from '../blankProject.js';
import { RATE } from './measure.js';

/** `strips` maps a strip's index to what differs from a blank project, and so does `master`. */
export function setMix(mixer, { strips = {}, master = {} }) {
  const project = blankProject((draft) => {
    Object.entries(strips).forEach(([strip, changes]) =>
      Object.assign(draft.mixer[strip], changes)
    );
    Object.assign(draft.master, master);
  });
  mixer.setMix(project.mixer, project.master);
}

export function createMixer(mix = {}, rate = RATE) {
  const mixer = new Mixer(rate);
  setMix(mixer, mix);
  return mixer;
}

/** `inputs` maps a strip's index to its mono signal. Returns `{ left, right }`. */
export function mixDown(mixer, inputs, length = Object.values(inputs)[0].length) {
  const [left, right] = [new Float64Array(length), new Float64Array(length)];
  for (let from = 0; from < length; from += BLOCK_FRAMES) {
    const frames = Math.min(BLOCK_FRAMES, length - from);
    for (const [strip, signal] of Object.entries(inputs)) {
      mixer.add(Number(strip), signal.subarray(from), signal.subarray(from), frames);
    }
    mixer.render(left.subarray(from), right.subarray(from), frames);
  }
  return { left, right };
}

/** Renders with no strip sounding. */
export const rest = (mixer, seconds) => mixDown(mixer, {}, Math.round(seconds * RATE));
