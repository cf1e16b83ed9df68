// Measures the app's filters and prints a table. test/circuit/method.js gives the format.
import { CIRCUITS } from '../src/engine/synth/filters/Board.js';
import { measureModel } from '../test/circuit/measureModel.js';
import { formatTable, readCases } from '../test/circuit/method.js';

const [circuit, casesFile] = process.argv.slice(2);
if (!casesFile || !Object.hasOwn(CIRCUITS, circuit)) {
  console.error('Usage: npm run measure:filters -- early|late cases.json');
  process.exit(2);
}

const measured = (testCase) => ({ ...testCase, expected: measureModel(circuit, testCase) });
console.log(formatTable(readCases(casesFile).map(measured)));
