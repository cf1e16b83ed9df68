import { readFileSync } from 'node:fs';
import JSZip from 'jszip';
import { pickedFile } from '../../../test/pickedFile.js';
import { INIT_PROGRAM } from '../program.js';
import { packProgram, unpackProgram } from './programArchive.js';
import { writeProgramJson } from './programJson.js';

const INIT_JSON = writeProgramJson(INIT_PROGRAM);

const unpack = async (bytes, name) => unpackProgram(pickedFile(await bytes, name));
const packInit = async (preview) => Buffer.from(await packProgram(INIT_PROGRAM, preview), 'base64');
const namesIn = async (bytes) => Object.keys((await JSZip.loadAsync(bytes)).files);

function zipOf(contentsByPath) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath)) zip.file(path, content);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

test('an export holds the program and its preview', async () => {
  expect(await namesIn(await packInit(btoa('RIFF')))).toEqual(['program.json', 'preview.wav']);
});

test('a silent program is exported without a preview', async () => {
  expect(await namesIn(await packInit(null))).toEqual(['program.json']);
});

test('a program exported in format 1 still imports with every value', async () => {
  const fixture = readFileSync('test/fixtures/program-format-1.zip');
  const exportedJson = await (await JSZip.loadAsync(fixture)).file('program.json').async('string');

  const program = await unpack(fixture);

  expect(writeProgramJson(program)).toBe(exportedJson);
});

test.each([
  ['in a folder', { 'Init/program.json': INIT_JSON }],
  ['by macOS', { 'Init/program.json': INIT_JSON, '__MACOSX/Init/._program.json': '\0\x05' }],
  ['with Windows separators', { 'Init\\program.json': INIT_JSON }],
  ['in another letter case', { 'Program.JSON': INIT_JSON }],
])('a program zipped again %s imports', async (_, contents) => {
  expect((await unpack(zipOf(contents))).name).toBe('Init');
});

test('a program.json that was not zipped again imports', async () => {
  expect((await unpack(Buffer.from(INIT_JSON), 'program.json')).name).toBe('Init');
});

const manyFiles = Object.fromEntries(Array.from({ length: 50 }, (_, index) => [index, '']));

test.each([
  ['no program', { 'notes.txt': 'Hello' }, 'it has no program.json'],
  ['two programs', { 'a/program.json': INIT_JSON, 'b/program.json': INIT_JSON }, 'more than one'],
  ['a huge program.json', { 'program.json': INIT_JSON + ' '.repeat(50_000) }, 'larger than 50 kB'],
  ['too many files', { 'program.json': INIT_JSON, ...manyFiles }, 'more than 50 files'],
  [
    'a file that only unpacks large',
    { 'program.json': INIT_JSON, 'preview.wav': new Uint8Array(3e6) },
    'unpacks to more than 2 MB',
  ],
])('a zip with %s is refused with its cause', async (_, contents, cause) => {
  await expect(unpack(zipOf(contents))).rejects.toThrow(cause);
});

test('an oversized file is refused without being read', async () => {
  const file = { name: 'Film.zip', size: 700e6, readBytes: jest.fn() };
  await expect(unpackProgram(file)).rejects.toThrow('It is 700 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a program.json that the picker names by number imports', async () => {
  expect((await unpack(Buffer.from(INIT_JSON), 'msf:1000000042')).name).toBe('Init');
});

test('a file of another kind is refused as foreign', async () => {
  await expect(unpack(Buffer.from('RIFF'), 'Song.wav')).rejects.toThrow('not a Jackfield program');
});

test('an empty file is refused as empty', async () => {
  await expect(unpack(Buffer.alloc(0))).rejects.toThrow('empty');
});

test('a zip that was cut short is refused as damaged', async () => {
  await expect(unpack((await packInit(null)).subarray(0, 500))).rejects.toThrow('damaged');
});

test('a zip in which one digit has changed is refused as damaged', async () => {
  const bytes = await packInit(null);
  bytes.write('1', bytes.indexOf('20000'));
  await expect(unpack(bytes)).rejects.toThrow('damaged');
});
