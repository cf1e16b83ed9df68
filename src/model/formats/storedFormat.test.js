import { z } from 'zod';
import { defineFormat } from './storedFormat.js';

const format = defineFormat({ version: 1, schema: z.object({ tempo: z.number() }) });

test('a record is written with its format version', () => {
  expect(format.write({ tempo: 120 })).toBe('{"formatVersion":1,"tempo":120}');
});

test('a record reads back as it was written', () => {
  expect(format.read(format.write({ tempo: 120 }))).toEqual({ tempo: 120 });
});

test('a record that could not be read back is not written', () => {
  expect(() => format.write({ tempo: NaN })).toThrow('Cannot store the value of tempo');
});

test('a record from a later version is called newer, whatever it holds', () => {
  expect(() => format.read('{"formatVersion":2}')).toThrow('It comes from a newer Jackfield.');
});

test.each([
  ['is cut short', '{"formatVersion":1,"tem'],
  ['has no version', '{"tempo":120}'],
  ['breaks its schema', '{"formatVersion":1,"tempo":"fast"}'],
  ['is not there', null],
])('a record that %s is called damaged', (_, text) => {
  expect(() => format.read(text)).toThrow('It is damaged.');
});
