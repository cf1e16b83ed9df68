import { programFromTemplate } from '../../src/model/program.js';
import { songLength } from '../../src/model/songLength.js';
import { parseJob } from './parseJob.js';

const programOf = (changes) => parseJob({ sound: 'Init', ...changes }).recipe.program;

test('a sound alone is middle C, held for one of two seconds', () => {
  expect(parseJob({ sound: 'Init' })).toMatchObject({
    recipe: { note: 60, gateSeconds: 1 },
    seconds: 2,
  });
});

test('controls are set in real units', () => {
  const set = { osc1Wave: 'pulse', osc1Octave: 16, lowpassCutoff: 800 };
  expect(programOf({ set }).params).toEqual(programFromTemplate({ set }).params);
});

test('a second cable into an input replaces the first', () => {
  const cables = [
    ['lfoWaveOut', 'gainIn'],
    ['wheelOut', 'gainIn'],
  ];
  expect(programOf({ cables }).cables).toMatchObject([{ fromJack: 'wheelOut', toJack: 'gainIn' }]);
});

test('an effect is switched on, with its knobs in real units', () => {
  expect(programOf({ effect: { type: 'reverb1', time: 10 } }).insertEffect).toMatchObject({
    type: 'reverb1',
    params: { time: 1 },
    bypass: false,
  });
});

test('letter case, stray spaces and a decimal comma change nothing', () => {
  const untidy = {
    ' Sound': ' iNIT ',
    set: { 'OSC1WAVE ': ' Pulse', lowpasspeak: '0,5' },
    cables: [['LFOwaveout ', ' pulsewidthin']],
    effect: { Type: 'DECIMATOR' },
  };
  const tidy = {
    sound: 'Init',
    set: { osc1Wave: 'pulse', lowpassPeak: 0.5 },
    cables: [['lfoWaveOut', 'pulseWidthIn']],
    effect: 'decimator',
  };
  expect(parseJob(untidy)).toEqual(parseJob(tidy));
});

test.each([
  [{ sound: undefined }, 'A job needs a "sound"'],
  [{ sound: 'Kazoo' }, 'Unknown sound "Kazoo"'],
  [{ secnds: 2 }, 'Unknown job field "secnds"'],
  [{ set: [] }, 'set must be an object'],
  [{ set: { cutoff: 1 } }, 'Unknown control "cutoff"'],
  [{ set: { osc1Wave: 'sine' } }, 'Unknown osc1Wave "sine": use one of triangle, saw'],
  [{ set: { lowpassCutoff: 5 } }, 'lowpassCutoff must be a number from 12.5 to 20000, not 5'],
  [{ set: { lowpassCutoff: '15,000' } }, 'lowpassCutoff is unclear: write 15000 or 15'],
  [{ set: { volume: NaN } }, 'volume must be a number from 0 to 1, not NaN'],
  [{ set: { volume: 1, Volume: 0 } }, 'The control volume is given twice'],
  [{ set: { volume: null } }, 'volume must be a number from 0 to 1, not null'],
  [{ cables: ['pinkOut', 'audioIn'] }, 'cables must be a list of [output jack, input jack] pairs'],
  [{ cables: [['audioIn', 'pinkOut']] }, 'Unknown output jack "audioIn"'],
  [{ cables: [['pinkOut', 'earIn']] }, 'Unknown input jack "earIn"'],
  [{ effect: 'wah' }, 'Unknown effect "wah"'],
  [{ note: 60.5 }, 'note must be a whole number from 0 to 127'],
  [{ seconds: 1e9 }, 'seconds must be a number from 0.001 to 3600'],
])('%j is refused with its cause', (changes, message) => {
  expect(() => programOf(changes)).toThrow(message);
});

describe('a song job', () => {
  const projectOf = (changes) => parseJob({ song: 'Night drive', ...changes }).project;
  const patternsOf = ({ arrangement }) =>
    arrangement.slice(0, songLength(arrangement)).map(({ patternIndex }) => patternIndex);
  const written = patternsOf(projectOf());

  test('is cut to fewer bars', () => {
    expect(patternsOf(projectOf({ bars: 3 }))).toEqual(written.slice(0, 3));
  });

  test('is repeated to fill more bars', () => {
    expect(patternsOf(projectOf({ bars: 2 * written.length }))).toEqual([...written, ...written]);
  });

  test('takes its own tempo and swing', () => {
    const project = projectOf({ song: ' back ROOM', tempo: '133,5', swing: 0 });
    expect(project).toMatchObject({ name: 'Back room', tempo: 133.5, swing: 0 });
  });

  test.each([
    [{ song: 'Polka' }, 'Unknown song "Polka": use one of Night drive'],
    [{ bars: 257 }, 'bars must be a whole number from 1 to 256'],
    [{ swing: -1 }, 'swing must be a whole number from 0 to 100'],
    [{ sound: 'Init' }, 'Unknown song job field "sound"'],
  ])('with %j is refused with its cause', (changes, message) => {
    expect(() => projectOf(changes)).toThrow(message);
  });
});
