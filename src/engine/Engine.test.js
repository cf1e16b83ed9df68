import range from 'lodash/range.js';
import {
  DRONE,
  patternOf,
  SAMPLES,
  setSound,
  writeDrum,
  writeNotes,
} from '../../test/audio/compose.js';
import { between, largestStep, peak } from '../../test/audio/measure.js';
import { openRig, renderFrames } from '../../test/audio/rig.js';
import { blankProject } from '../../test/blankProject.js';
import { plugCable } from '../model/cables.js';
import { chooseEffect } from '../model/effectSlot.js';
import { Engine } from './Engine.js';

function open(sound, compose = () => {}) {
  const project = blankProject((draft) => {
    setSound(draft, sound);
    compose(draft);
  });
  return openRig(project, { samples: SAMPLES });
}

/** A drone, a held pad note and a drum, through two reverbs. */
function openRacket() {
  const rig = open({ ...DRONE, effect: { type: 'reverb1' } }, (project) => {
    chooseEffect(project.master.effect, 'reverb2');
    writeDrum(patternOf(project), 0, '', { sampleUri: 'tone' });
  });
  rig.engine.noteOn('pad', 60);
  rig.engine.hitDrum(0);
  rig.listen(0.1);
  return rig;
}

describe('Stop while stopped', () => {
  test('silences notes, drones, drums and tails', () => {
    const rig = openRacket();
    rig.engine.stop();
    expect(peak(between(rig.listen(1).left, 0.01, 1))).toBe(0);
  });

  test.each([
    ['a note', ({ engine }) => [engine.noteOn('keyboard', 60), engine.noteOff('keyboard', 60)]],
    ['an edit', (rig) => rig.edit((project) => (project.program.params.volume = 0.7))],
    ['Play', ({ engine }) => engine.play()],
  ])('lasts until %s', (_, act) => {
    const rig = open(DRONE);
    rig.engine.stop();
    rig.listen(0.1);
    act(rig);
    expect(peak(between(rig.listen(0.5).left, 0.4, 0.5))).toBeGreaterThan(0.1);
  });
});

describe('with no project', () => {
  test('nothing sounds', () => {
    const engine = new Engine(44100);
    engine.noteOn('keyboard', 60);
    engine.hitDrum(0);
    engine.play();
    expect(peak(renderFrames(engine, 4096).left)).toBe(0);
  });

  test('what was sounding ends', () => {
    const rig = openRacket();
    rig.play(0.1);
    rig.engine.setProject(null);
    expect(peak(between(rig.listen(1).left, 0.01, 1))).toBe(0);
  });
});

test('opening another project stops the transport', () => {
  const rig = open({});
  rig.play(0.1);
  rig.engine.setProject({ ...blankProject(), id: 'another' });
  expect(rig.engine.isPlaying).toBe(false);
});

describe('there is no click', () => {
  const MELLOW = { osc1Wave: 'triangle', osc1Octave: 32, lowpassCutoff: 500 };
  const editing = (change) => (rig) => rig.edit(change);

  /** The largest step around `act`, as a multiple of the tone's own. */
  function stepRatio(rig, act) {
    const before = rig.listen(0.105).left;
    act(rig);
    return largestStep([...before, ...rig.listen(0.3).left]) / largestStep(before);
  }

  test.each([
    ['a knob', editing(({ program }) => (program.params.volume = 0.1))],
    [
      'a cable',
      editing(({ program }) =>
        plugCable(program, { id: 'new', fromJack: 'wheelOut', toJack: 'gainIn' })
      ),
    ],
    ['a mute', editing(({ mixer }) => (mixer[4].mute = true))],
    ['the insert effect', editing(({ program }) => chooseEffect(program.insertEffect, 'highpass'))],
    ['the master effect', editing(({ master }) => chooseEffect(master.effect, 'highpass'))],
    ['the tempo', editing((project) => (project.tempo = 97))],
    ['a step’s volume', editing((project) => patternOf(project).channels[1].steps.fill(0))],
    ['the parameter pad', ({ engine }) => engine.setPadControls({ volume: 0 })],
  ])('when %s changes under a note', (_, act) => {
    const rig = open({ set: { ...MELLOW, wheel: -5 } }, (project) =>
      writeNotes(patternOf(project), 'x-------', Array(8).fill(72))
    );
    rig.play(0.2);
    expect(stepRatio(rig, act)).toBeLessThan(2);
  });

  test.each([
    ['Play hands a drone to the sequencer voice', ({ engine }) => engine.play()],
    ['Stop silences a drone', ({ engine }) => engine.stop()],
  ])('when %s', (_, act) => {
    const rig = open({ ...DRONE, set: { ...MELLOW, osc1Octave: 8, wheel: 5 } });
    expect(stepRatio(rig, act)).toBeLessThan(2);
  });

  test('when the gate shuts at the end of a long release', () => {
    const rig = open({ set: { ...MELLOW, env2Release: 2 } });
    rig.engine.noteOn('pad', 72);
    rig.listen(0.1);
    rig.engine.noteOff('pad', 72);
    expect(largestStep(between(rig.listen(2.5).left, 1.9, 2.5))).toBeLessThan(1e-4);
  });
});

test('the meter follows each side of the output', () => {
  const rig = open({}, (project) => (project.mixer[0].pan = -1));
  rig.engine.noteOn('keyboard', 60);
  rig.listen(0.5);
  const { left, right } = rig.engine.readMeter();
  expect([left > 0.5, right]).toEqual([true, 0]);
});

test('the LFO’s light blinks for as long as it is read, with no key down', () => {
  const rig = open({});
  const lights = range(60).map(() => {
    rig.listen(1 / 30);
    return rig.engine.readLights().lfoPulseOut;
  });
  expect(new Set(lights.slice(-15))).toEqual(new Set([0, 1]));
});

test('a singing filter is still singing after a rest under the scope', () => {
  const rig = open({ set: { osc1Level: 0, lowpassCutoff: 200, lowpassPeak: 0.9 } });
  rig.engine.setProbe('signalOut');
  rig.listen(1);
  rig.engine.noteOn('keyboard', 60);
  expect(peak(rig.listen(0.02).left)).toBeGreaterThan(0.05);
});
