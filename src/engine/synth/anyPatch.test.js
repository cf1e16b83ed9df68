import range from 'lodash/range.js';
import { firstDifference, pitchHz } from '../../../test/audio/hear.js';
import { between, centsBetween, peak, RATE, rmsDb, sine } from '../../../test/audio/measure.js';
import { createVoice, loadPatch, playNote } from '../../../test/audio/playVoice.js';
import { randomPatch } from '../../../test/audio/randomPatch.js';
import { setSound } from '../../../test/audio/compose.js';
import { renderFrames } from '../../../test/audio/rig.js';
import { blankProject } from '../../../test/blankProject.js';
import { Engine } from '../Engine.js';

// Both rails of the output stage, in full-scale units. The mixer's limiter takes it from there.
const MOST_OUTPUT = 20;
const DRUMS = sine(90, 0.3);

/** Plays a low and a high note of a patch, and returns the rig and the highest peak. */
function abuse(template) {
  const rig = createVoice(template);
  const peaks = [24, 108].map((note) => {
    rig.voice.noteOff();
    rig.voice.noteOn(note, 1);
    return peak(rig.record(0.15, { drums: DRUMS }));
  });
  return { ...rig, loudest: Math.max(...peaks) };
}

function expectInitToSoundRight({ voice, record }) {
  loadPatch(voice, {});
  voice.noteOn(57, 1);
  record(1.5);
  const sound = record(0.2);
  expect(centsBetween(pitchHz(sound), 220)).toBeCloseTo(0, 0);
  expect(rmsDb(sound)).toBeCloseTo(INIT_DB, 1);
}

const INIT_DB = rmsDb(between(playNote({}), 0.8, 1));

describe.each(range(20))('random patch %i', (seed) => {
  const patch = randomPatch(seed);

  test('is finite and bounded', () => {
    expect(abuse(patch).loudest).toBeLessThan(MOST_OUTPUT);
  });

  test('leaves Init sounding right', () => {
    expectInitToSoundRight(abuse(patch));
  });

  test('sounds as new after a reset, whatever was played before', () => {
    const { voice, record } = abuse(randomPatch(seed + 1));
    loadPatch(voice, patch);
    voice.reset();
    voice.noteOn(57, 1);
    expect(firstDifference(record(0.1), playNote(patch, { seconds: 0.1 }))).toBeNull();
  });
});

test.each([
  ['a feedback growl', { set: { lowpassCutoff: 900 }, cables: [['phonesOut', 'audioIn']] }],
  ...range(8).map((seed) => [`random patch ${seed}`, randomPatch(seed)]),
])('%s gives the same samples at every device buffer size', (_, patch) => {
  function playInBuffersOf(frames) {
    const engine = new Engine(RATE);
    engine.setProject(blankProject((draft) => setSound(draft, patch)));
    engine.noteOn('keyboard', 57, 1);
    return range(0, 4096, frames).flatMap(() => [...renderFrames(engine, frames).left]);
  }
  const expected = playInBuffersOf(128);
  for (const frames of [1, 100, 441, 4096]) {
    expect(firstDifference(playInBuffersOf(frames), expected)).toBeNull();
  }
});

describe.each([
  ['early', 12.5],
  ['early', 20000],
  ['late', 12.5],
  ['late', 20000],
])('the %s filters at %f Hz, with full peak, wild cutoffs and 50 dB of feedback', (circuit, hz) => {
  const patch = {
    set: {
      filterCircuit: circuit,
      osc2Level: 1,
      volume: 1,
      processorGain: 50,
      highpassCutoff: hz,
      highpassPeak: 1,
      highpassLfoDepth: 9.5,
      lowpassCutoff: hz,
      lowpassPeak: 1,
      lowpassLfoDepth: 9.5,
    },
    cables: [
      ['phonesOut', 'processorIn'],
      ['processorAmpOut', 'audioIn'],
      ['processorAmpOut', 'modulationIn'],
    ],
  };

  test('stay finite and bounded', () => {
    expect(abuse(patch).loudest).toBeLessThan(MOST_OUTPUT);
  });

  test('recover', () => {
    expectInitToSoundRight(abuse(patch));
  });
});
