import { findFaults } from './limits.js';
import { measureModel } from './measureModel.js';
import { readTable } from './method.js';

describe.each(['early', 'late'])('the %s filters agree with ngspice', (circuit) => {
  const cases = ['core', 'wide'].flatMap((name) =>
    readTable(`test/circuit/${circuit}/${name}.json`)
  );

  test.each(cases.map((testCase) => [testCase.id, testCase]))('on %s', (_, testCase) => {
    expect(findFaults(testCase, measureModel(circuit, testCase))).toEqual([]);
  });
});
