import { largestStep, peakDb } from '../../../test/audio/measure.js';
import { createVoice } from '../../../test/audio/playVoice.js';

// Low, dull tones move little from sample to sample, so any step stands out.
const SOFT = { osc1Wave: 'triangle', lowpassCutoff: 3000, lfoRate: 1 };
const NOTE = 45;

// A change comes at each of these times, so that it meets the wave at several heights.
const CHANGE_TIMES = [0.3, 0.3023, 0.3046, 0.3069];

/** The largest step just after `change`, over the largest that the tone has before or after. */
function stepRatio({ set, cables }, change) {
  const ratios = CHANGE_TIMES.map((seconds) => {
    const rig = createVoice({ set: { ...SOFT, ...set }, cables });
    rig.voice.noteOn(NOTE, 1);
    const before = rig.record(seconds).slice(-2000);
    change(rig);
    const during = [before.at(-1), ...rig.record(0.03)];
    const after = rig.record(0.2).slice(-2000);
    return largestStep(during) / Math.max(largestStep(before), largestStep(after));
  });
  return Math.max(...ratios);
}

// A fade adds its own slope to the tone's. Without fades, most of these ratios are 10 to 60.
const MAX_RATIO = 2;

test.each([
  ['volume', 0, {}],
  ['osc1Level', 0, {}],
  ['osc1Level', 1, { osc1Level: 0 }],
  ['osc1Wave', 'pulse', { osc1PulseWidth: 0 }],
  ['osc1Wave', 'triangle', { osc1Wave: 'pulse', osc1PulseWidth: 0 }],
  ['osc1Octave', 32, {}],
  ['masterTune', 100, {}],
  ['lowpassCutoff', 20000, { lowpassCutoff: 100 }],
  ['highpassCutoff', 2000, {}],
  ['lowpassLfoDepth', 9.5, { lowpassCutoff: 200 }],
  ['filterCircuit', 'late', {}],
  ['env2Sustain', 0, { env2Decay: 0.005 }],
])('turning %s to %s under a note does not click', (id, value, set) => {
  expect(stepRatio({ set }, ({ turn }) => turn(id, value))).toBeLessThan(MAX_RATIO);
});

describe.each([
  ['wheelOut', 'gainIn'],
  ['wheelOut', 'audioIn'],
  ['osc1Out', 'audioIn'],
  ['phonesOut', 'audioIn'],
])('a cable from %s to %s', (fromJack, toJack) => {
  const set = { wheel: -2 };

  test('goes in under a note with no click', () => {
    const plug = ({ voice }) => voice.setCables([{ fromJack, toJack }]);
    expect(stepRatio({ set }, plug)).toBeLessThan(MAX_RATIO);
  });

  test('comes out under a note with no click', () => {
    const pull = ({ voice }) => voice.setCables([]);
    expect(stepRatio({ set, cables: [[fromJack, toJack]] }, pull)).toBeLessThan(MAX_RATIO);
  });
});

test('a softer legato note does not click', () => {
  expect(stepRatio({}, ({ voice }) => voice.noteOn(NOTE, 0))).toBeLessThan(MAX_RATIO);
});

test('a tremolo does not click when the transport moves the LFO', () => {
  const startTransport = ({ voice }) => {
    voice.setTempoSync(true);
    voice.fallInWith({ beats: 0 });
  };
  expect(stepRatio({ cables: [['lfoWaveOut', 'gainIn']] }, startTransport)).toBeLessThan(MAX_RATIO);
});

test('a long release has faded out of hearing before the voice calls itself silent', () => {
  const { voice, record } = createVoice({ set: { env2Release: 4 } });
  voice.noteOn(NOTE, 1);
  let last = record(0.1);
  voice.noteOff();
  for (let tenths = 0; tenths < 150 && !voice.isSilent; tenths++) last = record(0.1);
  expect(voice.isSilent).toBe(true);
  expect(peakDb(last)).toBeLessThan(-100);
});
