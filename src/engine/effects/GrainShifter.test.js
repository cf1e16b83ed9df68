import { createInsert, difference, noise, play } from '../../../test/audio/effects.js';
import { peak } from '../../../test/audio/measure.js';

// At this tempo a step is 4,200 frames, and a grain a quarter of that.
const BPM = 157.5;
const GRAIN_FRAMES = 1050;
const INPUT = noise(1, 0.5);

function shifted(values) {
  const insert = createInsert('grainShifter', values);
  insert.setTempo(BPM);
  return play(insert, INPUT).left;
}

/** For each of the first 12 grains of the output, which grain of the input it plays. */
function grainsHeard(output) {
  const middlesOf = (samples) =>
    Array.from({ length: 12 }, (_, grain) => samples[(grain + 0.5) * GRAIN_FRAMES].toFixed(4));
  return middlesOf(output).map((sample) => middlesOf(INPUT).indexOf(sample));
}

test.each([
  [0.5, [0, 0, 2, 2, 4, 4, 6, 6, 8, 8, 10, 10]],
  [1, [0, 0, 0, 0, 4, 4, 4, 4, 8, 8, 8, 8]],
  [2, [0, 0, 0, 0, 0, 0, 0, 0, 8, 8, 8, 8]],
])('loops each grain for %d steps', (steps, grains) => {
  expect(grainsHeard(shifted({ steps, mix: 1 }))).toEqual(grains);
});

test('leaves the sound as it is at a mix of 0', () => {
  expect(peak(difference(shifted({ mix: 0 }), INPUT))).toBeLessThan(1e-9);
});
