import { copyName, nameSchema, unusedName } from './names.js';

const problemWith = (text) => nameSchema.safeParse(text).error?.issues[0].message;

describe('a typed name', () => {
  test('loses its stray spaces', () => {
    expect(nameSchema.parse('  Night \u00a0 drive\n')).toBe('Night drive');
  });

  test('cannot be only spaces', () => {
    expect(problemWith('   ')).toBe('Enter a name.');
  });

  test('can have 60 characters, each emoji counting as one', () => {
    expect(problemWith('🎹'.repeat(60))).toBeUndefined();
  });

  test('cannot have 61 characters', () => {
    expect(problemWith('a'.repeat(61))).toBe('Use 60 characters at most.');
  });
});

describe('an unused name', () => {
  test('is the name itself while that is free', () => {
    expect(unusedName('Untitled', ['Other'])).toBe('Untitled');
  });

  test('is numbered past those taken, in any letter case', () => {
    expect(unusedName('Untitled', ['untitled', 'Untitled 2'])).toBe('Untitled 3');
  });

  test('is shortened to make room for its suffix', () => {
    expect(unusedName('a'.repeat(60), [], ' copy')).toBe(`${'a'.repeat(55)} copy`);
  });
});

test('a copy of a copy is numbered', () => {
  const taken = ['Bass copy', 'Bass copy 2'];

  expect(copyName('Bass copy 2', taken)).toBe('Bass copy 3');
});
