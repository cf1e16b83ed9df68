import {
  arrange,
  patternOf,
  setSound,
  writeKnobs,
  writeNotes,
} from '../../../test/audio/compose.js';
import { noteHeard } from '../../../test/audio/hear.js';
import { between, onsets, peak, RATE, rms } from '../../../test/audio/measure.js';
import { openRig } from '../../../test/audio/rig.js';
import { blankProject } from '../../../test/blankProject.js';
import { CONTROLS } from '../../constants/controls.js';

// At 60 BPM.
const STEP_SECONDS = 0.25;
const SHORT = { env2Release: 0.005 };
const PLUCK = { ...SHORT, env2Sustain: 0, env2Decay: 0.05 };
const feet = CONTROLS.osc1Octave.range.toPosition;

function open(compose, sound = { set: SHORT }) {
  return openRig(
    blankProject((project) => {
      project.tempo = 60;
      setSound(project, sound);
      compose(patternOf(project), project);
    })
  );
}

const during = (samples, fromStep, toStep) =>
  between(samples, fromStep * STEP_SECONDS, toStep * STEP_SECONDS);
const noteOf = (samples, step) => during(samples, step + 0.1, step + 0.5);
const notesHeard = ({ left }, steps) => steps.map((step) => noteHeard(noteOf(left, step)));
const attackSteps = ({ left }) =>
  onsets(left).map((frame) => Math.round(frame / RATE / STEP_SECONDS));
const lengthInSteps = ({ left }) =>
  left.findLastIndex((x) => Math.abs(x) > 0.05) / RATE / STEP_SECONDS;

describe('notes', () => {
  test('a new pattern is silent', () => {
    expect(peak(openRig(blankProject()).play(2).left)).toBe(0);
  });

  test('step 1 attacks within 2 ms of Play', () => {
    const { left } = open((pattern) => writeNotes(pattern, 'x')).play(0.1);
    expect(onsets(left)[0]).toBeLessThan(0.002 * RATE);
  });

  test('each step plays its knob’s note', () => {
    const rig = open((pattern) => writeNotes(pattern, 'xxx', [60, 72, 67]));
    expect(notesHeard(rig.play(0.75), [0, 1, 2])).toEqual([60, 72, 67]);
  });

  test('a note lasts half a step', () => {
    expect(lengthInSteps(open((pattern) => writeNotes(pattern, 'x')).play(0.5))).toBeCloseTo(
      0.5,
      1
    );
  });

  test('a tie holds the note before it to the end of its own step', () => {
    const heard = open((pattern) => writeNotes(pattern, 'x-')).play(0.75);
    expect(attackSteps(heard)).toEqual([0]);
    expect(lengthInSteps(heard)).toBeCloseTo(2, 1);
  });

  test('a tie moves to its own pitch', () => {
    const rig = open((pattern) => writeNotes(pattern, 'x-', [60, 67]));
    expect(notesHeard(rig.play(0.5), [0, 1])).toEqual([60, 67]);
  });

  test.each([
    ['a tie makes no new attack', 'x--', [0]],
    ['a tie after a rest attacks', 'x.-', [0, 2]],
    ['a note after a tie attacks', 'x-x', [0, 2]],
  ])('%s', (_, rhythm, steps) => {
    const rig = open((pattern) => writeNotes(pattern, rhythm), { set: PLUCK });
    expect(attackSteps(rig.play(0.75))).toEqual(steps);
  });

  test('a tie holds the note before it in play order', () => {
    const compose = (pattern) => {
      writeNotes(pattern, '.-x');
      Object.assign(pattern.channels[0], { mode: 'backward', stepCount: 3 });
    };
    expect(attackSteps(open(compose, { set: PLUCK }).play(0.7))).toEqual([0]);
  });

  test('Stop ends a tied note', () => {
    const rig = open((pattern) => writeNotes(pattern, 'x---'));
    rig.play(0.3);
    rig.engine.stop();
    expect(lengthInSteps(rig.listen(0.3))).toBeLessThan(0.1);
  });

  test('a tied note ends when its channel takes another destination', () => {
    const rig = open((pattern) => writeNotes(pattern, 'x---'));
    rig.play(0.25);
    rig.edit((project) => (patternOf(project).channels[0].destination = 'param:drift'));
    expect(lengthInSteps(rig.listen(1))).toBeLessThan(1.1);
  });
});

describe('triggers', () => {
  test('the channel source fires on every step, whatever the switches say', () => {
    const rig = open((pattern) => {
      writeNotes(pattern, 'x-.');
      pattern.channels[0].triggerSource = 'channel';
    });
    expect(attackSteps(rig.play(0.7))).toEqual([0, 1, 2]);
  });

  test('the step source fires its jack only where a switch is on', () => {
    const compose = ({ channels }) => {
      channels[1].triggerSource = 'step';
      channels[1].switches.splice(0, 4, 'off', 'on', 'tie', 'on');
    };
    const rig = open(compose, { set: PLUCK, cables: [['seq2TriggerOut', 'triggerIn']] });
    expect(attackSteps(rig.play(1.2))).toEqual([1, 3]);
  });

  test('a synced LFO fires on the transport’s beats', () => {
    const sound = { set: PLUCK, lfoSync: '1/8', cables: [['lfoPulseOut', 'triggerIn']] };
    const frames = onsets(open(() => {}, sound).play(2.9).left).slice(1);
    const lateness = frames.map((frame) => frame % (STEP_SECONDS * RATE));
    expect(frames.length).toBeGreaterThanOrEqual(5);
    expect(Math.max(...lateness)).toBeLessThan(0.002 * RATE);
  });
});

describe('destinations', () => {
  function openKnobs(destination, positions, sound) {
    return open((pattern) => {
      writeNotes(pattern, 'xx', [72, 72]);
      pattern.channels[2].destination = 'param:drift';
      writeKnobs(pattern, destination, positions);
    }, sound);
  }

  function playKey(rig) {
    rig.engine.noteOn('keyboard', 72);
    return noteHeard(rig.listen(0.15).left);
  }

  test('volume sets each step’s level', () => {
    const { left } = openKnobs('volume', [1, 0.25]).play(0.5);
    expect(rms(noteOf(left, 1)) / rms(noteOf(left, 0))).toBeCloseTo(0.25, 1);
  });

  test('pan places each step, from its first sample', () => {
    const { left, right } = openKnobs('pan', [0, 1]).play(0.5);
    expect([peak(during(right, 0, 1)), peak(during(left, 1, 2))]).toEqual([0, 0]);
    expect(Math.min(peak(left), peak(right))).toBeGreaterThan(0.1);
  });

  test('volume leaves the keyboard alone', () => {
    const rig = open((pattern) => writeKnobs(pattern, 'volume', [0]));
    rig.play(0.1);
    expect(playKey(rig)).toBe(72);
  });

  test('a parameter overrides its knob', () => {
    const rig = openKnobs('param:osc1Octave', [feet(16), feet(4)]);
    expect(notesHeard(rig.play(0.5), [0, 1])).toEqual([60, 84]);
  });

  describe('with a channel that holds the octave at 4 feet', () => {
    let rig;
    beforeEach(() => {
      rig = open((pattern, project) => {
        writeKnobs(pattern, 'param:osc1Octave', [feet(4)]);
        project.tempo = 300;
        arrange(project, [1, patternOf(project, 2).index]);
      });
      rig.play(0.1);
    });

    test('the keyboard follows it', () => {
      expect(playKey(rig)).toBe(84);
    });

    test('the parameter pad overrides it', () => {
      rig.engine.setPadControls({ osc1Octave: feet(16) });
      expect(playKey(rig)).toBe(60);
    });

    test('it takes over again when the pad is let go', () => {
      rig.engine.setPadControls({ osc1Octave: feet(16) });
      rig.engine.setPadControls(null);
      expect(playKey(rig)).toBe(84);
    });

    test('turning the knob changes nothing', () => {
      rig.edit((project) => (project.program.params.osc1Octave = feet(16)));
      expect(playKey(rig)).toBe(84);
    });

    test('the knob applies again after Stop', () => {
      rig.engine.stop();
      expect(playKey(rig)).toBe(72);
    });

    test('the knob applies again in a pattern without that channel', () => {
      rig.listen(0.8);
      expect(playKey(rig)).toBe(72);
    });
  });

  describe('a control voltage', () => {
    // 1 V is C3, note 48, and each doubling is an octave.
    const WHEEL_PITCH = { set: { ...SHORT, wheel: 3 }, cables: [['wheelOut', 'bothPitchIn']] };

    test('runs from 0 to 5 V, in place of the input’s cable', () => {
      const rig = openKnobs('cv:bothPitchIn', [0.4, 0.8], WHEEL_PITCH);
      expect(notesHeard(rig.play(0.5), [0, 1])).toEqual([60, 72]);
    });

    test('gives the input back to its cable after Stop', () => {
      const rig = openKnobs('cv:bothPitchIn', [0.4, 0.8], WHEEL_PITCH);
      rig.play(0.2);
      rig.engine.stop();
      expect(playKey(rig)).toBe(67);
    });

    test('keeps the pitch of a note that rings on after Stop', () => {
      const rig = openKnobs('cv:bothPitchIn', [0.4], { set: { env2Release: 2 } });
      rig.play(0.1);
      rig.engine.stop();
      expect(noteHeard(rig.listen(0.2).left)).toBe(60);
    });
  });
});
