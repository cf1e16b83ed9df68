import range from 'lodash/range.js';
import {
  arrange,
  patternOf,
  SAMPLES,
  setSound,
  writeDrum,
  writeNotes,
} from '../../../test/audio/compose.js';
import { between, onsets, peak, RATE } from '../../../test/audio/measure.js';
import { openRig } from '../../../test/audio/rig.js';
import { blankProject } from '../../../test/blankProject.js';

// At 150 BPM a step is 0.1 s and a bar is 1.6 s.
const STEP = 4410;
const BAR = 16 * STEP;

function open(compose, rate) {
  const project = blankProject((draft) => {
    draft.tempo = 150;
    compose(draft);
  });
  return openRig(project, { samples: SAMPLES, rate });
}

const openDrum = (rhythm, settings) =>
  open((project) => writeDrum(patternOf(project), 0, rhythm, settings));

/** The onsets of several takes, heard one after another. */
const ticksIn = (...takes) => onsets(takes.flatMap(({ left }) => [...left]));

describe('timing', () => {
  test('step 1 sounds on the first frame after Play', () => {
    expect(ticksIn(openDrum('x').play(0.5))).toEqual([0]);
  });

  test('a pattern loops', () => {
    expect(ticksIn(openDrum('x.x').play(2))).toEqual([0, 2 * STEP, BAR, BAR + 2 * STEP]);
  });

  test.each([
    [40, 0.2],
    [75, 0.375],
    [100, 0.375],
  ])('swing %d delays even steps by %d of a step', (swing, delay) => {
    const rig = open((project) => {
      project.swing = swing;
      writeDrum(patternOf(project), 0, 'xxxx');
    });
    const expected = [0, 1 + delay, 2, 3 + delay].map((steps) => Math.round(steps * STEP));
    expect(ticksIn(rig.play(0.5))).toEqual(expected);
  });

  test('the last step of 256 bars at 133 BPM is within a sample of the grid', () => {
    const rig = open((project) => {
      project.tempo = 133;
      writeDrum(patternOf(project, 2), 0, '...............x');
      arrange(project, [...Array(255).fill(1), 2]);
    });
    const lastStepFrame = ((256 * 16 - 1) * RATE * 60) / 133 / 4;
    const wholeSeconds = Math.floor(lastStepFrame / RATE);
    const [left, right] = [new Float32Array(RATE), new Float32Array(RATE)];
    rig.engine.play();
    range(wholeSeconds + 1).forEach(() => rig.engine.render(left, right, RATE));
    expect(Math.abs(wholeSeconds * RATE + onsets(left)[0] - lastStepFrame)).toBeLessThan(1);
  });

  test('the tempo is the same at 48 kHz', () => {
    const rig = open((project) => writeDrum(patternOf(project), 0, 'x...x'), 48000);
    expect(ticksIn(rig.play(0.5))).toEqual([0, 4 * 4800]);
  });

  test('a new tempo stretches what is left of the step, with no restart', () => {
    const rig = openDrum('xxx');
    const before = rig.play(0.05);
    rig.edit((project) => (project.tempo = 75));
    const second = 2 * STEP - before.left.length;
    expect(ticksIn(before, rig.listen(1))).toEqual([0, second, second + 2 * STEP]);
  });

  test('taking swing off while a step waits plays that step at once', () => {
    const rig = openDrum('xxx');
    rig.edit((project) => (project.swing = 75));
    const before = rig.play(0.12);
    rig.edit((project) => (project.swing = 0));
    expect(ticksIn(before, rig.listen(0.5))).toEqual([0, before.left.length, 2 * STEP]);
  });

  test('a step switched on while playing sounds when its turn comes', () => {
    const rig = openDrum('x');
    const before = rig.play(0.05);
    rig.edit((project) => writeDrum(patternOf(project), 0, 'xx'));
    expect(ticksIn(before, rig.listen(0.2))).toEqual([0, STEP]);
  });

  test('Play straight after an edit starts within 90 ms', () => {
    const rig = openDrum('x');
    rig.edit((project) => (project.program.params.lowpassPeak = 1));
    expect(ticksIn(rig.play(0.2))[0]).toBeLessThan(0.09 * RATE);
  });

  test('Play straight after an edit spreads its work over many blocks', () => {
    const rig = openDrum('x');
    rig.edit((project) => (project.program.params.lowpassPeak = 1));
    const render = jest.spyOn(rig.engine.ensemble.sequenced.voice, 'render');
    rig.play(0.001);
    expect(render.mock.calls.length).toBeLessThanOrEqual(6);
  });

  test('Play while playing does not restart', () => {
    const rig = openDrum('x.x');
    expect(ticksIn(rig.play(0.15), rig.play(0.3))).toEqual([0, 2 * STEP]);
  });

  test('no step sounds after Stop', () => {
    const rig = openDrum('xxxx');
    rig.play(0.05);
    rig.engine.stop();
    expect(peak(rig.listen(0.5).left)).toBe(0);
  });
});

describe('rows and patterns', () => {
  const inSteps = (frames) => frames.map((frame) => frame / STEP);

  test('a short row keeps cycling across the bar line', () => {
    const rig = openDrum('x', { stepCount: 7 });
    expect(inSteps(ticksIn(rig.play(2.5)))).toEqual([0, 7, 14, 21]);
  });

  test('a drum part plays in its own mode', () => {
    const rig = openDrum('x', { stepCount: 4, mode: 'backward' });
    expect(inSteps(ticksIn(rig.play(0.9)))).toEqual([3, 7]);
  });

  test('a one-shot row rests until the pattern changes', () => {
    const rig = open((project) => {
      writeDrum(patternOf(project), 0, 'x', { stepCount: 3, mode: 'oneShot' });
      arrange(project, [1, 1, 2, 1]);
    });
    expect(inSteps(ticksIn(rig.play(6)))).toEqual([0, 48]);
  });

  test('a pattern chosen while playing starts on time at the next bar, from step 1', () => {
    const rig = open((project) => {
      writeDrum(patternOf(project, 1), 0, '........x');
      writeDrum(patternOf(project, 2), 0, 'x', { stepCount: 3 });
    });
    const before = rig.play(0.3);
    rig.edit((project) => (project.currentPattern = 2));
    expect(inSteps(ticksIn(before, rig.listen(1.7)))).toEqual([8, 16, 19]);
  });

  test('a note’s release rings across a change of pattern', () => {
    const rig = open((project) => {
      setSound(project, { set: { env2Release: 3 } });
      writeNotes(patternOf(project, 1), '...............x');
      arrange(project, [1, patternOf(project, 2).index]);
    });
    expect(peak(between(rig.play(1.8).left, 1.7, 1.8))).toBeGreaterThan(0.05);
  });
});

describe('a song', () => {
  const openSong = (bars, settings) =>
    open((project) => {
      writeDrum(patternOf(project), 0, '...............x', settings);
      arrange(project, bars);
    });

  test('keeps time in silence through an empty bar and an empty slot', () => {
    expect(ticksIn(openSong([1, null, 9, 1]).play(8))).toEqual([BAR - STEP, 4 * BAR - STEP]);
  });

  test('stops by itself after its last bar', () => {
    const rig = openSong([1]);
    rig.play(1.59);
    expect(rig.engine.isPlaying).toBe(true);
    rig.listen(0.02);
    expect(rig.engine.isPlaying).toBe(false);
  });

  test('rings on after its end', () => {
    const { left } = openSong([1], { sampleUri: 'tone' }).play(2);
    expect(peak(between(left, 1.9, 2))).toBeCloseTo(0.5);
  });

  test('with no bars stops at once', () => {
    const rig = openSong([]);
    rig.play(0.01);
    expect(rig.engine.isPlaying).toBe(false);
  });

  test('switched on while a pattern loops starts from bar 1 at the next bar', () => {
    const rig = openSong([3, 1]);
    rig.edit((project) => (project.mode = 'pattern'));
    rig.play(2);
    rig.edit((project) => (project.mode = 'song'));
    rig.listen(1.5);
    expect(rig.engine.readPosition()).toMatchObject({ bar: 1, patternIndex: 3 });
  });
});

describe('the position', () => {
  test('gives each row’s own step', () => {
    const rig = open((project) => {
      patternOf(project).channels[0].stepCount = 5;
      patternOf(project).parts[5].mode = 'backward';
    });
    rig.play(0.65);
    expect(rig.engine.readPosition()).toEqual({
      isPlaying: true,
      bar: null,
      patternIndex: 1,
      step: 6,
      channelSteps: [1, 6, 6],
      partSteps: [6, 6, 6, 6, 6, 9],
    });
  });

  test('is empty after Stop', () => {
    const rig = openDrum('x');
    rig.play(0.3);
    rig.engine.stop();
    expect(rig.engine.readPosition()).toMatchObject({
      isPlaying: false,
      patternIndex: null,
      step: null,
      channelSteps: [null, null, null],
    });
  });
});
