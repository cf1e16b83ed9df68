// Plays test signals through an insert effect.
import { BLOCK_FRAMES } from '../../src/engine/block.js';
import { SeededRandom } from '../../src/engine/dsp/SeededRandom.js';
import { InsertEffect } from '../../src/engine/effects/InsertEffect.js';
import { createEffectSlot } from '../../src/model/effectSlot.js';
import { between, largestStep, RATE, rmsDb, sine } from './measure.js';

export const silence = (seconds, rate = RATE) => new Float64Array(Math.round(seconds * rate));

/** `sound` and then silence, `seconds` long in all. */
export function padded(sound, seconds, rate = RATE) {
  const samples = silence(seconds, rate);
  samples.set(sound);
  return samples;
}

export const click = (seconds, rate = RATE) => padded([1], seconds, rate);

export function noise(seconds, amplitude) {
  const random = new SeededRandom(7);
  return silence(seconds).map(() => amplitude * random.nextSigned());
}

/** `values` are in real units, by knob id. */
export function createInsert(type, values, rate = RATE) {
  const insert = new InsertEffect(rate);
  insert.setSlot(createEffectSlot(type, values));
  return insert;
}

/** Feeds `input` to both sides, and returns `{ left, right }`. */
export function play(insert, input, blockFrames = BLOCK_FRAMES) {
  const [left, right] = [input.slice(), input.slice()];
  for (let from = 0; from < input.length; from += blockFrames) {
    const to = Math.min(from + blockFrames, input.length);
    insert.process(left.subarray(from, to), right.subarray(from, to), to - from);
  }
  return { left, right };
}

export const difference = (samples, others) => samples.map((x, frame) => x - others[frame]);

/** The sharpest corner in a wave. A low tone has next to none, so the least click stands out. */
export const roughness = (samples) => largestStep(difference(samples.slice(1), samples));

/** How much louder a steady tone comes out than it went in. */
export function gainDbAt(insert, hz, { amplitude = 0.1, rate = RATE } = {}) {
  const tone = sine(hz, 0.3, amplitude, rate);
  const settledDb = (samples) => rmsDb(between(samples, 0.2, 0.3, rate));
  insert.reset();
  return settledDb(play(insert, tone).left) - settledDb(tone);
}
