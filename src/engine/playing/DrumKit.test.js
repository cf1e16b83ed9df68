import {
  arrange,
  patternOf,
  SAMPLES,
  setSound,
  TONE_HZ,
  writeDrum,
  writeNotes,
} from '../../../test/audio/compose.js';
import { firstDifference, pitchHz } from '../../../test/audio/hear.js';
import {
  between,
  centsBetween,
  largestStep,
  onsets,
  peak,
  peakDb,
  sine,
} from '../../../test/audio/measure.js';
import { openRig, toPcm } from '../../../test/audio/rig.js';
import { worstAlias } from '../../../test/audio/spectrum.js';
import { blankProject } from '../../../test/blankProject.js';

const LOW = sine(61, 1, 0.5);
const samples = {
  ...SAMPLES,
  low: toPcm({ left: LOW }),
  high: toPcm({ left: sine(15000, 1, 0.5) }),
};

function open(compose, rate) {
  const project = blankProject((draft) => compose(patternOf(draft), draft));
  return openRig(project, { samples, rate });
}

const openPart = (settings, rate) =>
  open((pattern) => writeDrum(pattern, 0, 'x', { sampleUri: 'tone', ...settings }), rate);

describe('pitch', () => {
  test('note 60 plays a sample exactly as captured', () => {
    expect(firstDifference(toPcm(openPart().play(1)), SAMPLES.tone)).toBeNull();
  });

  test.each([
    [48, 44100],
    [67, 44100],
    [60, 48000],
    [84, 48000],
  ])('note %d is in tune at %d Hz', (note, rate) => {
    const { left } = openPart({ note }, rate).play(0.2);
    expect(centsBetween(pitchHz(left, rate), TONE_HZ)).toBeCloseTo((note - 60) * 100, 0);
  });

  test.each([
    [60, 48000],
    [53, 44100],
  ])('a 15 kHz sample at note %d and %d Hz has no image above −70 dB', (note, rate) => {
    const { left } = openPart({ sampleUri: 'high', note }, rate).play(0.5);
    expect(worstAlias(left, rate, pitchHz(left, rate), { highHz: 22000 }).db).toBeLessThan(-70);
  });

  test('what is pitched past the top of the band is removed, not folded back', () => {
    const { left } = openPart({ sampleUri: 'high', note: 74 }).play(0.3);
    expect(peakDb(between(left, 0.05, 0.3))).toBeLessThan(-75);
  });

  test.each([0, 127])('note %d plays at a sane level', (note) => {
    expect(peak(openPart({ sampleUri: 'low', note }).play(0.3).left)).toBeCloseTo(0.5, 1);
  });
});

describe('level', () => {
  test('volume scales a part', () => {
    expect(peak(openPart({ volume: 0.5 }).play(0.1).left)).toBeCloseTo(0.25);
  });

  test('pan places a part', () => {
    const { left, right } = openPart({ pan: 1 }).play(0.1);
    expect([peak(left), peak(right)]).toEqual([0, expect.closeTo(0.5)]);
  });

  test.each([
    ['a muted part', { mute: true }],
    ['a part with no sample', { sampleUri: null }],
    ['a part whose sample is missing', { sampleUri: 'gone' }],
  ])('%s is silent', (_, settings) => {
    expect(peak(openPart(settings).play(0.1).left)).toBe(0);
  });

  test('solo silences the other parts', () => {
    const rig = open((pattern) => {
      writeDrum(pattern, 0, 'x');
      writeDrum(pattern, 3, '..x', { solo: true });
    });
    expect(onsets(rig.play(0.5).left)).toEqual([11025]);
  });

  test('solo leaves the sequencer playing', () => {
    const rig = open((pattern) => {
      writeNotes(pattern, 'x');
      pattern.parts[0].solo = true;
    });
    expect(peak(rig.play(0.1).left)).toBeGreaterThan(0.1);
  });

  test.each([
    [1, [0, 1]],
    [2, [2, 3]],
    [3, [4, 5]],
  ])('the strip at index %d carries parts %j', (strip, parts) => {
    const rig = open((pattern, project) => {
      project.tempo = 150;
      project.mixer[strip].solo = true;
      pattern.parts.forEach((_, index) => writeDrum(pattern, index, `${'.'.repeat(index)}x`));
    });
    expect(onsets(rig.play(0.7).left)).toEqual(parts.map((index) => index * 4410));
  });
});

describe('clicks', () => {
  const SMOOTH = 3 * largestStep(LOW);

  test('a retrigger makes none', () => {
    const rig = open((pattern) => writeDrum(pattern, 0, 'xxxx', { sampleUri: 'low' }));
    expect(largestStep(rig.play(0.5).left)).toBeLessThan(SMOOTH);
  });

  test.each([
    ['mute', true],
    ['volume', 0],
    ['pan', 1],
  ])('%s changed under a hit fades it', (setting, value) => {
    const rig = openPart({ sampleUri: 'low' });
    const before = rig.play(0.1).left;
    rig.edit((project) => (patternOf(project).parts[0][setting] = value));
    const after = rig.listen(0.05).left;
    expect(largestStep([...before, ...after])).toBeLessThan(SMOOTH);
    expect(peak(between(after, 0.01, 0.05))).toBe(0);
  });
});

test('a retrigger ends the hit before it', () => {
  const rig = open((pattern) => writeDrum(pattern, 0, 'xx', { sampleUri: 'tone' }));
  expect(peak(between(rig.play(0.3).left, 0.14, 0.3))).toBeCloseTo(0.5);
});

test('a hit rings on into a pattern where its part is muted', () => {
  const rig = open((pattern, project) => {
    writeDrum(pattern, 0, '...............x', { sampleUri: 'tone' });
    writeDrum(patternOf(project, 2), 0, '', { mute: true });
    arrange(project, [1, 2]);
  });
  expect(peak(between(rig.play(2.2).left, 2.1, 2.2))).toBeCloseTo(0.5);
});

test('a tapped part sounds while the transport is stopped', () => {
  const rig = openPart();
  rig.engine.hitDrum(0);
  expect(peak(rig.listen(0.1).left)).toBeCloseTo(0.5);
});

test('the drum jack carries the parts before the mixer', () => {
  const rig = open((pattern, project) => {
    setSound(project, {
      set: { osc1Level: 0, wheel: 5 },
      cables: [
        ['drumsOut', 'audioIn'],
        ['wheelOut', 'gainIn'],
      ],
    });
    writeDrum(pattern, 0, 'x', { sampleUri: 'tone' });
    project.mixer[1].mute = true;
  });
  expect(pitchHz(rig.play(0.3).left)).toBeCloseTo(TONE_HZ, 0);
});
