import { firstDifference, pitchHz } from '../../../../test/audio/hear.js';
import { peakDb } from '../../../../test/audio/measure.js';
import { createVoice, playNote } from '../../../../test/audio/playVoice.js';
import { INPUT_JACK_IDS, OUTPUT_JACK_IDS } from '../../../constants/jacks.js';

const FEEDBACK = ['phonesOut', 'audioIn'];

/** How many frames an input lags behind the output that is cabled to it, or -1 if they differ. */
function lagFrames([fromJack, toJack], cables) {
  const voltsAt = (jack) => playNote({ cables }, { jack, seconds: 0.02 });
  const [sent, received] = [voltsAt(fromJack).slice(0, 800), voltsAt(toJack)];
  return [...Array(9).keys()].findIndex(
    (lag) => firstDifference(received.slice(lag), sent) === null
  );
}

test.each(INPUT_JACK_IDS)('%s takes audio with no delay', (toJack) => {
  const cable = ['whiteOut', toJack];
  expect(lagFrames(cable, [cable])).toBe(0);
});

test.each(OUTPUT_JACK_IDS)('%s can be cabled to the audio input', (fromJack) => {
  const cable = [fromJack, 'audioIn'];
  expect([0, 8]).toContain(lagFrames(cable, [cable]));
});

test('no cable of a chain is delayed, in whatever order they were plugged in', () => {
  const chain = [
    ['holdOut', 'osc2PitchIn'],
    ['modAmpOut', 'holdSignalIn'],
    ['processorBandOut', 'modAmpIn'],
    ['osc1Out', 'processorIn'],
  ];
  expect(chain.map((cable) => lagFrames(cable, chain))).toEqual([0, 0, 0, 0]);
});

test('only the cable that closes a loop is delayed, by 8 frames', () => {
  const loop = [
    ['signalOut', 'processorIn'],
    ['processorBandOut', 'audioIn'],
    ['processorEnvelopeOut', 'holdSignalIn'],
  ];
  expect(loop.map((cable) => lagFrames(cable, loop))).toEqual([0, 8, 0]);
});

test('a loop that nothing hears leaves the sound as it was', () => {
  const set = { osc2Level: 1, osc2Wave: 'ring', osc2Pitch: 3, pitchLfoDepth: 1 };
  const looped = playNote({ set, cables: [['osc1Out', 'pitchModIn']] });
  const plain = playNote({ set });
  expect(peakDb(looped.map((sample, at) => sample - plain[at]))).toBeLessThan(-100);
});

test('pulling a cable out brings the internal wiring back', () => {
  const { voice, record } = createVoice({ cables: [['wheelOut', 'bothPitchIn'], FEEDBACK] });
  voice.noteOn(57, 1);
  record(0.1);
  voice.setCables([]);
  expect(pitchHz(record(0.5))).toBeCloseTo(220, 1);
});
