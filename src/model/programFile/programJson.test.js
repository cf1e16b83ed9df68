import mapValues from 'lodash/mapValues.js';
import { INIT_PROGRAM } from '../program.js';
import { TEMPLATE_PROGRAMS } from '../templates/sounds.js';
import { readProgramJson, writeProgramJson } from './programJson.js';

const CLEAN = `{
  "format": "jackfield-program",
  "formatVersion": 1,
  "name": "Größe: 1,5",
  "category": "Bass",
  "modKey": true,
  "controls": { "osc1Wave": "pulse", "osc1Octave": 16, "lowpassPeak": 0.75, "masterTune": -20 },
  "insertEffect": { "type": "tube", "knobs": { "drive": 0.5 } },
  "cables": [{ "fromJack": "lfoWaveOut", "toJack": "pulseWidthIn" }]
}`;

const read = (text) => readProgramJson(Buffer.from(text));
const edited = (from, to) => CLEAN.replace(from, to);
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');
const closeTo = (positions) => mapValues(positions, (position) => expect.closeTo(position, 4));

test.each(TEMPLATE_PROGRAMS)('$name is the same after writing and reading', (program) => {
  const { name, category, description, modKey, tempoSync, params, insertEffect } = program;
  expect(read(writeProgramJson(program))).toMatchObject({
    ...{ name, category, description, modKey, tempoSync },
    params: closeTo(params),
    insertEffect: { ...insertEffect, params: closeTo(insertEffect.params) },
    cables: program.cables.map(({ fromJack, toJack }) => ({ fromJack, toJack })),
  });
});

test.each([0, 1])('every knob at position %d survives writing and reading', (position) => {
  const params = mapValues(INIT_PROGRAM.params, () => position);
  expect(read(writeProgramJson({ ...INIT_PROGRAM, params })).params).toEqual(closeTo(params));
});

test('values are written in real units', () => {
  const { controls } = JSON.parse(writeProgramJson(INIT_PROGRAM));
  expect(controls).toMatchObject({ osc1Wave: 'saw', lowpassCutoff: 20000, env2Decay: 0.3 });
});

test('a control that is left out is as in Init', () => {
  expect(read(CLEAN).params.env2Decay).toBe(INIT_PROGRAM.params.env2Decay);
});

test.each([
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['CRLF line ends', edited(/\n/g, '\r\n')],
  ['UTF-16, little-endian', utf16(CLEAN)],
  ['UTF-16, big-endian', utf16(CLEAN).swap16()],
  ['field names in capitals', edited(/"\w+":/g, (name) => name.toUpperCase())],
  ['choices in capitals', edited(/pulse|Bass|tube|jackfield/g, (word) => word.toUpperCase())],
  ['stray spaces', edited(/"([^"]+)"/g, '" $1\u00a0"')],
  ['a decimal comma', edited('0.75', '0,75')],
  ['a decimal comma in quotes', edited('0.75', '"0,750"')],
  ['numbers in quotes', edited(/16|-20/g, '"$&"')],
  ['a typographic minus', edited('-20', '"−20"')],
  ['a switch in quotes', edited('true', '"True"')],
  ['a switch with a capital', edited('true', 'True')],
  ['a comma after the last field', edited('-20', '-20,')],
  ['a comment', `// Mine\n${CLEAN}`],
])('a file with %s reads like a clean one', (_, text) => {
  expect(read(text)).toEqual(read(CLEAN));
});

test.each([
  ['another app’s JSON', '{ "name": "Piano" }', 'not a Jackfield program'],
  ['JSON that is no object', 'null', 'not a Jackfield program'],
  ['a newer version', edited('": 1,', '": 2, "arp": 1,'), 'newer Jackfield'],
  ['no version', edited('"formatVersion": 1,', ''), 'formatVersion is missing'],
  ['a lost comma', edited('"Bass",', '"Bass"'), 'damaged at line 6'],
  ['a legacy encoding', Buffer.from(CLEAN, 'latin1'), 'Save it as UTF-8'],
  ['a value out of range', edited('0.75', '75'), 'lowpassPeak is 75. Use a number from 0 to 1.'],
  ['an empty value', edited('0.75', '""'), 'controls.lowpassPeak is ""'],
  ['a comma that may mark thousands', edited('-20', '1,200'), 'Write 1200 or 1.2.'],
  ['an unknown wave', edited('"pulse"', '"sine"'), 'Use one of triangle, saw, pulse, noise.'],
  ['a mistyped control', edited('lowpassPeak', 'lowpasPeak'), '"lowpasPeak"'],
  ['a control given twice', edited('masterTune', 'LowpassPeak'), 'twice'],
  ['a blank name', edited('Größe: 1,5', ' '), 'Enter a name.'],
  ['a cable from an input', edited('lfoWaveOut', 'gainIn'), 'fromJack of cable 1 is "gainIn"'],
  ['two cables into one input', edited(/\[(.+)\]/, '[$1, $1]'), 'two cables go to pulseWidthIn'],
])('%s is refused with its cause', (_, text, cause) => {
  expect(() => read(text)).toThrow(cause);
});
