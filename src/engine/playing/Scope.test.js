import { patternOf, setSound, writeKnobs, writeNotes } from '../../../test/audio/compose.js';
import { peak, rms } from '../../../test/audio/measure.js';
import { openRig } from '../../../test/audio/rig.js';
import { blankProject } from '../../../test/blankProject.js';
import { noteToHertz } from '../../utils/notes.js';

function probe(jackId, set = {}, compose = () => {}) {
  const rig = openRig(
    blankProject((project) => {
      setSound(project, { set });
      compose(patternOf(project));
    })
  );
  rig.engine.setProbe(jackId);
  return rig;
}

function pictureAfter(rig, seconds) {
  rig.listen(seconds);
  return structuredClone(rig.engine.readScope());
}

test('there is no picture without a probe', () => {
  expect(pictureAfter(probe(null), 0.1)).toBeNull();
});

test.each([24, 48, 72, 96])('note %d is drawn two to five cycles wide', (note) => {
  const rig = probe('signalOut');
  rig.engine.noteOn('keyboard', note);
  const cycles = pictureAfter(rig, 0.3).seconds * noteToHertz(note);
  expect(Math.round(cycles)).toBeGreaterThanOrEqual(2);
  expect(cycles).toBeLessThanOrEqual(5);
});

test.each([
  ['a triangle', 'signalOut', { osc1Wave: 'triangle' }],
  ['a resonant saw', 'signalOut', { lowpassCutoff: 900, lowpassPeak: 0.7 }],
  ['a fast LFO', 'lfoWaveOut', { lfoRate: 13 }],
])('the picture of %s stands still', (_, jackId, set) => {
  const rig = probe(jackId, set);
  rig.engine.noteOn('keyboard', 50);
  const first = pictureAfter(rig, 1).points;
  const second = pictureAfter(rig, 0.033).points;
  expect(rms(first.map((volts, point) => volts - second[point]))).toBeLessThan(0.05 * rms(first));
});

test('a slow LFO is drawn over seconds, with no key down', () => {
  const { points, seconds } = pictureAfter(probe('lfoWaveOut', { lfoRate: 1 }), 3);
  expect(seconds).toBeGreaterThan(2);
  expect(peak(points)).toBeCloseTo(2.5, 0);
});

test('a steady voltage is a flat line from the first picture', () => {
  const { points } = pictureAfter(probe('wheelOut', { wheel: 3 }), 0.03);
  expect(new Set(points)).toEqual(new Set([3]));
});

test('the output jack shows the sequence while it plays', () => {
  const rig = probe('signalOut', {}, (pattern) => writeNotes(pattern, 'x---'));
  rig.engine.play();
  expect(peak(pictureAfter(rig, 0.3).points)).toBeGreaterThan(0.1);
});

test('a sequencer jack shows its channel’s knob', () => {
  const rig = probe('seq2Out', {}, (pattern) => writeKnobs(pattern, 'volume', [0.6]));
  rig.engine.play();
  expect(pictureAfter(rig, 0.3).points.at(-1)).toBeCloseTo(3);
});
