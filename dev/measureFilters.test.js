import { spawnSync } from 'node:child_process';
import { measureModel } from '../test/circuit/measureModel.js';
import { readCases } from '../test/circuit/method.js';

const TABLE = 'test/circuit/late/core.json';

const run = (...args) =>
  spawnSync(process.execPath, ['dev/measureFilters.js', ...args], { encoding: 'utf8' });

test("prints a case with the app's own measurement in place of the table's", () => {
  const testCase = readCases(TABLE).at(-1);
  const printed = JSON.parse(run('late', TABLE).stdout).at(-1);
  expect(printed).toEqual({ ...testCase, expected: measureModel('late', testCase) });
});

test('refuses an unknown circuit and names the two it knows', () => {
  expect(run('middle', TABLE)).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('early|late'),
  });
});
