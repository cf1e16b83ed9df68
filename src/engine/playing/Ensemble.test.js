import {
  arrange,
  DRONE,
  patternOf,
  SAMPLES,
  setSound,
  writeDrum,
  writeKnobs,
} from '../../../test/audio/compose.js';
import { noteHeard } from '../../../test/audio/hear.js';
import { between, levelAtDb, peak, rmsDb } from '../../../test/audio/measure.js';
import { openRig } from '../../../test/audio/rig.js';
import { blankProject } from '../../../test/blankProject.js';
import { programFromTemplate } from '../../model/program.js';
import { noteToHertz } from '../../utils/notes.js';
import { Mixer } from '../mixing/Mixer.js';
import { Voice } from '../synth/Voice.js';

const STRIPS = { keyboard: 0, sequencer: 4, pad: 5 };
const STEP_TRIGGER = ['seq2TriggerOut', 'triggerIn'];
const SINGING = { set: { osc1Level: 0, lowpassCutoff: 200, lowpassPeak: 1 } };

function open(sound = {}, compose = () => {}, rate = undefined) {
  const project = blankProject((draft) => {
    setSound(draft, sound);
    compose(draft);
  });
  return openRig(project, { samples: SAMPLES, rate });
}

const soloing = (layer) => (project) => (project.mixer[STRIPS[layer]].solo = true);
const nextNote = (rig) => noteHeard(rig.listen(0.15).left);
const isAudible = ({ left }) => peak(left.slice(left.length / 2)) > 0.001;

function press(rig, note) {
  rig.engine.noteOn('keyboard', note);
  return rig;
}

afterEach(() => jest.restoreAllMocks());

describe('three voices', () => {
  test('the softest pad note is 24 dB below the hardest', () => {
    const [softDb, hardDb] = [0, 1].map((velocity) => {
      const rig = open();
      rig.engine.noteOn('pad', 60, velocity);
      return rmsDb(rig.listen(0.2).left);
    });
    expect(softDb - hardDb).toBeCloseTo(-24, 0);
  });

  test('the button plays a sleeping voice through its cable', () => {
    const rig = open({ cables: [['buttonOut', 'triggerIn']] });
    rig.engine.setButton(true);
    expect(isAudible(rig.listen(0.1))).toBe(true);
  });

  test('the keyboard and the pad sound at once', () => {
    const rig = press(open(), 60);
    rig.engine.noteOn('pad', 66);
    const { left } = rig.listen(0.5);
    const levelsDb = [60, 66].map((note) => levelAtDb(left, noteToHertz(note)));
    expect(Math.min(...levelsDb)).toBeGreaterThan(-25);
  });

  test.each(['keyboard', 'pad'])('the %s plays on its own strip', (player) => {
    const rig = open({}, soloing(player));
    rig.engine.noteOn(player, 60);
    expect(isAudible(rig.listen(0.1))).toBe(true);
  });

  test('the pad’s own insert effect rings on after its gate has shut', () => {
    const rig = open({ effect: { type: 'reverb1' } }, soloing('pad'));
    rig.engine.noteOn('pad', 60);
    rig.listen(0.2);
    rig.engine.noteOff('pad', 60);
    expect(isAudible(rig.listen(1))).toBe(true);
  });
});

describe('a drone', () => {
  const layersHeard = (listen) =>
    Object.keys(STRIPS).filter((layer) => isAudible(listen(open(DRONE, soloing(layer)))));

  test('comes from the keyboard voice alone while stopped', () => {
    expect(layersHeard((rig) => rig.listen(0.1))).toEqual(['keyboard']);
  });

  test('comes from the sequencer voice alone while playing', () => {
    expect(layersHeard((rig) => rig.play(0.1))).toEqual(['sequencer']);
  });

  test.each([
    ['bar', null],
    ['slot', 9],
  ])('is silent on an empty %s', (_, patternIndex) => {
    const rig = open(DRONE, (project) => arrange(project, [patternIndex, 1]));
    expect(isAudible(rig.play(0.5))).toBe(false);
  });

  test('on a gated voice lasts for its note, hold and release', () => {
    const rig = open(
      { ...DRONE, set: { wheel: 5, env2Hold: 0.1, env2Release: 0.2 } },
      soloing('pad')
    );
    rig.engine.noteOn('pad', 60);
    rig.listen(0.1);
    rig.engine.noteOff('pad', 60);
    const { left } = rig.listen(0.5);
    expect(peak(between(left, 0.28, 0.3))).toBeGreaterThan(0.1);
    expect(peak(between(left, 0.32, 0.5))).toBe(0);
  });
});

describe('sleep', () => {
  test('an idle project runs no voice and no mixer', () => {
    const rig = press(open({ effect: { type: 'reverb2', time: 0.2 } }), 60);
    rig.play(0.1);
    rig.engine.releaseAll();
    rig.engine.stop();
    rig.listen(3);
    const renders = [Voice, Mixer].map(({ prototype }) => jest.spyOn(prototype, 'render'));
    rig.listen(1);
    expect(renders.map(({ mock }) => mock.calls.length)).toEqual([0, 0]);
  });

  test('a pattern of drums alone runs no voice', () => {
    const rig = open({}, (project) => writeDrum(patternOf(project), 0, 'xxxx'));
    const render = jest.spyOn(Voice.prototype, 'render');
    rig.play(1);
    expect(render.mock.calls.length).toBe(0);
  });

  test('a singing filter is still singing when its voice wakes', () => {
    const rig = open(SINGING);
    rig.listen(2);
    const { left } = press(rig, 60).listen(0.5);
    expect(peak(between(left, 0, 0.01))).toBeGreaterThan(0.7 * peak(between(left, 0.4, 0.5)));
  });

  test('a filter set singing by an edit has built up before the next note', () => {
    const rig = open();
    rig.edit((project) => setSound(project, SINGING));
    rig.listen(1);
    rig.engine.noteOn('pad', 60);
    const { left } = rig.listen(0.5);
    expect(peak(between(left, 0, 0.01))).toBeGreaterThan(0.7 * peak(between(left, 0.4, 0.5)));
  });
});

test('a gated voice follows a release that is lengthened while it dies away', () => {
  const rig = open({ set: { env2Release: 0.1 } });
  rig.engine.noteOn('pad', 60);
  rig.listen(0.05);
  rig.engine.noteOff('pad', 60);
  rig.engine.setPadControls({ env2Release: 1 });
  expect(isAudible(rig.listen(0.4))).toBe(true);
});

test('a first step that a cable plays attacks as sharply as the next', () => {
  const highTone = { osc1Level: 0, osc2Level: 1, osc2Wave: 'square', osc2Octave: 2 };
  const rig = open({ set: highTone, cables: [STEP_TRIGGER] }, soloing('sequencer'));
  const { left } = rig.play(0.2);
  const attackDb = (seconds) => rmsDb(between(left, seconds, seconds + 0.004));
  expect(Math.abs(attackDb(0) - attackDb(0.125))).toBeLessThan(1);
});

test('a first step that a cable plays is not doubled by the keyboard voice', () => {
  const rig = open({ cables: [STEP_TRIGGER] }, soloing('keyboard'));
  expect(peak(rig.play(0.05).left)).toBe(0);
});

test('Stop does not uncover what the sequencer played on the gated keyboard voice', () => {
  const sound = { set: { env2Release: 1 }, cables: [STEP_TRIGGER] };
  const rig = open(sound, (project) => {
    Object.assign(patternOf(project).channels[1], { mode: 'oneShot', stepCount: 6 });
  });
  rig.play(0.1);
  rig.edit((project) => (project.program.params.volume = 0.7));
  rig.listen(3);
  rig.engine.stop();
  expect(peak(rig.listen(0.2).left)).toBeLessThan(0.001);
});

describe('an audition', () => {
  const OCTAVE_UP = programFromTemplate({ set: { osc1Octave: 4 } });

  function audition(program, compose) {
    const rig = open({}, compose);
    rig.engine.setAudition(program);
    return rig;
  }

  test('plays on the keyboard', () => {
    expect(nextNote(press(audition(OCTAVE_UP), 60))).toBe(72);
  });

  test('leaves the project’s sound on the other voices', () => {
    const rig = audition(OCTAVE_UP);
    rig.engine.noteOn('pad', 60);
    expect(nextNote(rig)).toBe(60);
  });

  test('gives the keyboard back when it ends', () => {
    const rig = audition(OCTAVE_UP);
    rig.engine.setAudition(null);
    expect(nextNote(press(rig, 60))).toBe(60);
  });

  test('does not follow the sequencer', () => {
    const rig = audition(OCTAVE_UP, (project) =>
      writeKnobs(patternOf(project), 'cv:bothPitchIn', [0.4])
    );
    rig.play(0.2);
    expect(nextNote(press(rig, 60))).toBe(72);
  });

  test('hears nothing at the drum jack', () => {
    const program = programFromTemplate({
      set: { osc1Level: 0 },
      cables: [['drumsOut', 'audioIn']],
    });
    const rig = audition(program, (project) => {
      writeDrum(patternOf(project), 0, 'x', { sampleUri: 'tone' });
      soloing('keyboard')(project);
    });
    rig.play(0.5);
    expect(isAudible(press(rig, 60).listen(0.3))).toBe(false);
  });
});
