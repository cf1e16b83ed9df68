import { setSound } from '../../../test/audio/compose.js';
import { noteHeard, pitchHz } from '../../../test/audio/hear.js';
import { between, centsBetween, onsets, peak } from '../../../test/audio/measure.js';
import { openRig } from '../../../test/audio/rig.js';
import { blankProject } from '../../../test/blankProject.js';

const open = (sound = {}, rate = undefined) =>
  openRig(
    blankProject((project) => setSound(project, sound)),
    { rate }
  );
const nextNote = (rig) => noteHeard(rig.listen(0.15).left);

function press(rig, ...notes) {
  notes.forEach((note) => rig.engine.noteOn('keyboard', note));
  return rig;
}

test.each([44100, 48000])('A4 is 440 Hz on a device that runs at %d Hz', (rate) => {
  const { left } = press(open({}, rate), 69).listen(0.5);
  expect(Math.abs(centsBetween(pitchHz(left, rate), 440))).toBeLessThan(1);
});

test('the last key held wins', () => {
  expect(nextNote(press(open(), 72, 60, 67))).toBe(67);
});

test('letting go returns to a key still held', () => {
  const rig = press(open(), 72, 60, 67);
  rig.engine.noteOff('keyboard', 67);
  expect(nextNote(rig)).toBe(60);
});

test('letting go of an earlier key changes nothing', () => {
  const rig = press(open(), 60, 67);
  rig.engine.noteOff('keyboard', 60);
  expect(nextNote(rig)).toBe(67);
});

test('legato does not attack again', () => {
  const rig = press(open({ set: { env2Sustain: 0, env2Decay: 0.05 } }), 60);
  rig.listen(0.2);
  expect(onsets(press(rig, 67).listen(0.1).left)).toEqual([]);
});

test('a key lifted after the program has changed ends its note', () => {
  const rig = press(open(), 60);
  rig.edit((project) => setSound(project, { set: { osc1Wave: 'pulse' } }));
  rig.listen(0.1);
  rig.engine.noteOff('keyboard', 60);
  expect(peak(between(rig.listen(1).left, 0.8, 1))).toBe(0);
});

test('releasing all ends the keys and the pad', () => {
  const rig = press(open(), 60, 64);
  rig.engine.noteOn('pad', 67);
  rig.listen(0.1);
  rig.engine.releaseAll();
  expect(peak(between(rig.listen(1).left, 0.8, 1))).toBe(0);
});
