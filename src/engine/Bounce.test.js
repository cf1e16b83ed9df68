import { BUSY_SONG } from '../../test/audio/busySong.js';
import {
  arrange,
  DRONE,
  patternOf,
  SAMPLES,
  setSound,
  writeDrum,
  writeKnobs,
  writeNotes,
} from '../../test/audio/compose.js';
import { firstDifference } from '../../test/audio/hear.js';
import { peak, RATE } from '../../test/audio/measure.js';
import { openRig, renderBounce, renderFrames, toPcm } from '../../test/audio/rig.js';
import { blankProject } from '../../test/blankProject.js';
import { OUTPUT_JACK_IDS } from '../constants/jacks.js';
import { Bounce } from './Bounce.js';

const samples = SAMPLES;

describe('playback has the same samples as the bounce', () => {
  const SONG_SECONDS = 2.1;
  const bounced = toPcm(renderBounce(BUSY_SONG, { samples }));
  const differenceOf = (...takes) =>
    firstDifference(
      takes.flatMap((take) => [...toPcm(take)]),
      bounced
    );
  let rig;
  beforeEach(() => {
    rig = openRig(BUSY_SONG, { samples });
  });

  test('in a project just opened', () => {
    expect(peak(bounced)).toBeGreaterThan(3000);
    expect(differenceOf(rig.play(SONG_SECONDS))).toBeNull();
  });

  test.each([37, 480, 4096])('with a device buffer of %d frames', (frames) => {
    rig.engine.play();
    const length = Math.ceil((SONG_SECONDS * RATE) / frames);
    const buffers = Array.from({ length }, () => renderFrames(rig.engine, frames));
    expect(differenceOf(...buffers)).toBeNull();
  });

  test('after keys, pads and drums were played', () => {
    rig.engine.noteOn('keyboard', 40);
    rig.engine.noteOn('pad', 70, 0.5);
    rig.engine.setPadControls({ lowpassPeak: 0.2 });
    rig.engine.hitDrum(0);
    rig.listen(0.3);
    rig.engine.releaseAll();
    rig.engine.setPadControls(null);
    rig.listen(4);
    expect(differenceOf(rig.play(SONG_SECONDS))).toBeNull();
  });

  test('after it was played, edited, stopped and the edits undone', () => {
    rig.play(0.4);
    rig.edit((project) => {
      project.tempo = 90;
      setSound(project, { set: { filterCircuit: 'late' }, effect: { type: 'tube' } });
      writeKnobs(patternOf(project), 'cv:lfoRateIn', [0.3]);
    });
    rig.listen(0.4);
    rig.engine.stop();
    rig.engine.setProject(BUSY_SONG);
    rig.listen(4);
    expect(differenceOf(rig.play(SONG_SECONDS))).toBeNull();
  });

  test('when Play comes straight after Stop, Stop', () => {
    rig.play(0.4);
    rig.engine.stop();
    rig.engine.stop();
    const fromFirstSound = (pcm) => pcm.subarray(pcm.findIndex((sample) => sample !== 0));
    const played = toPcm(rig.play(SONG_SECONDS + 0.1));
    expect(firstDifference(fromFirstSound(played), fromFirstSound(bounced))).toBeNull();
  });

  test('while the scope and lights are watched', () => {
    rig.engine.play();
    const takes = OUTPUT_JACK_IDS.map((jackId) => {
      rig.engine.setProbe(jackId);
      rig.engine.readLights();
      return rig.listen(SONG_SECONDS / OUTPUT_JACK_IDS.length);
    });
    expect(differenceOf(...takes)).toBeNull();
  });
});

test('a pattern bounce is the first bar of the current pattern, even in song mode', () => {
  const project = { ...BUSY_SONG, tempo: 240, currentPattern: 2 };
  const bounced = renderBounce(project, { samples, kind: 'patternBounce' });
  const played = openRig({ ...project, mode: 'pattern' }, { samples }).play(1);
  expect(bounced.left.length).toBe(RATE);
  expect(firstDifference(toPcm(played), toPcm(bounced))).toBeNull();
});

test('four bars at 120 BPM are exactly 352,800 frames', () => {
  const project = blankProject((draft) => arrange(draft, [1, null, null, 1]));
  expect(renderBounce(project).left.length).toBe(352800);
});

test('progress rises to 1 as pieces of any size are taken', () => {
  const bounce = new Bounce({ project: blankProject(), samples: new Map(), kind: 'patternBounce' });
  const pcm = new Int16Array(2 * 35280);
  const pieces = [1, 2, 3, 4].map(() => [bounce.render(pcm), bounce.progress]);
  expect(pieces).toEqual([
    [35280, 0.4],
    [35280, 0.8],
    [17640, 1],
    [0, 1],
  ]);
});

describe('a tail', () => {
  function bounceWithTail(compose) {
    const options = { samples, kind: 'patternBounce', includeTail: true };
    return renderBounce(blankProject(compose), options).left;
  }

  const lastBeatAt = (note) => (project) =>
    writeDrum(patternOf(project), 0, '............x', { sampleUri: 'tone', note });

  test('ends when the last sound has', () => {
    expect(bounceWithTail(lastBeatAt(60)).length / RATE).toBeCloseTo(2.5, 1);
  });

  test('is faded out at 10 s', () => {
    const left = bounceWithTail(lastBeatAt(12));
    expect(left.length).toBe(12 * RATE);
    expect(peak(left.slice(-20))).toBeLessThan(0.005);
  });

  test('does not go on for a drone', () => {
    expect(bounceWithTail((project) => setSound(project, DRONE)).length / RATE).toBeCloseTo(2, 1);
  });
});

test('a bounce equals playback when the count-in is a whole number of LFO cycles', () => {
  const song = blankProject((project) => {
    project.tempo = 239;
    setSound(project, { set: { pitchLfoDepth: 0.1 }, lfoSync: '1/8' });
    writeNotes(patternOf(project), 'x-x.');
    arrange(project, [1]);
  });
  expect(firstDifference(toPcm(openRig(song).play(1.1)), toPcm(renderBounce(song)))).toBeNull();
});
