import { STEP_COUNTS } from '../../src/engine/synth/filters/stepZones.js';
import { findFaults } from './limits.js';
import { measureModel } from './measureModel.js';
import { readTable } from './method.js';

describe.each(['early', 'late'])('the %s filters agree with ngspice', (circuit) => {
  const cases = ['core', 'wide'].flatMap((name) =>
    readTable(`test/circuit/${circuit}/${name}.json`)
  );

  describe.each(STEP_COUNTS)('in %i steps a frame', (steps) => {
    test.each(cases.map((testCase) => [testCase.id, testCase]))('on %s', (_, testCase) => {
      expect(findFaults(testCase, measureModel(circuit, testCase, steps))).toEqual([]);
    });
  });
});
