// Measures the filter netlists with ngspice and prints a table. method.js gives the format.
//
//   node test/circuit/measureNetlist.js early cases.json > table.json
//
// Each transient case runs twice, the second time at half the time step. If the runs disagree,
// or the output does not repeat from cycle to cycle, the case is named and the exit code is 1.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import round from 'lodash/round.js';
import { centsBetween, decibels } from '../audio/measure.js';
import {
  CYCLES_MEASURED,
  HARMONICS,
  KICK_VOLTS,
  SETTLE_SECONDS,
  SILENCE_VOLTS,
  SILENT,
  forKind,
  formatTable,
  readCases,
  reportHarmonics,
  reportOscillation,
  rmsAboutMean,
  zeroCrossingHertz,
} from './method.js';

const STEPS_PER_CYCLE = 200;
const STABLE = { halvedStepDb: 0.05, halvedStepCents: 0.5, cycleMismatch: 0.002 };

/** Runs one analysis on the case's filter and returns rows of [time or frequency, value]. */
function simulate(folder, { filter, cutoffHz, peak }, source, analysis, probe) {
  const deck = `filter measurement
.include "${resolve(folder, `${filter}.cir`)}"
Vin in 0 ${source}
Vcutoff cutoff 0 ${cutoffHz}
Xfilter in cutoff out ${filter} peak=${peak}
.options reltol=1e-5 abstol=1e-13 vntol=1e-8 temp=27 tnom=27
.control
set numdgt=12
set num_threads=1
save out
${analysis}
wrdata result.txt ${probe}
quit
.endc
.end
`;
  const cwd = mkdtempSync(join(tmpdir(), 'filter-'));
  try {
    writeFileSync(join(cwd, 'deck.cir'), deck);
    const run = spawnSync('ngspice', ['-b', '-n', 'deck.cir'], { cwd, encoding: 'utf8' });
    if (run.error) throw run.error;
    const result = join(cwd, 'result.txt');
    if (!existsSync(result) || /aborted|error/i.test(run.stderr)) {
      throw new Error(`ngspice failed:\n${run.stderr}`);
    }
    const lines = readFileSync(result, 'utf8').trim().split('\n');
    return lines.map((line) => line.trim().split(/\s+/).map(Number));
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

/** The settled output, for a little longer than CYCLES_MEASURED cycles of the given frequency. */
function settledOutput(folder, testCase, source, hertz, stepsPerCycle) {
  const step = 1 / (stepsPerCycle * Math.max(2 * hertz, testCase.cutoffHz));
  const stop = SETTLE_SECONDS + (CYCLES_MEASURED + 2) / hertz;
  const analysis = `tran ${step} ${stop} ${SETTLE_SECONDS} ${step}`;
  return simulate(folder, testCase, source, analysis, 'v(out)');
}

/** Resamples exactly CYCLES_MEASURED cycles onto an even grid, one array per cycle. */
function splitCycles(rows, hertz, points = 4096) {
  let row = 1;
  const valueAt = (time) => {
    while (rows[row][0] < time) row += 1;
    const [[t0, v0], [t1, v1]] = [rows[row - 1], rows[row]];
    return v0 + ((v1 - v0) * (time - t0)) / (t1 - t0);
  };
  return Array.from({ length: CYCLES_MEASURED }, (_, cycle) =>
    Array.from({ length: points }, (__, i) => valueAt(rows[0][0] + (cycle + i / points) / hertz))
  );
}

/** How far the least similar cycle is from the first, as a share of the signal. */
function cycleMismatch([first, ...others]) {
  return (
    Math.max(...others.map((cycle) => rmsAboutMean(cycle.map((v, i) => v - first[i])))) /
    rmsAboutMean(first)
  );
}

function harmonicVolts(cycles, harmonic) {
  const samples = cycles.flat();
  const radians = (2 * Math.PI * harmonic) / cycles[0].length;
  const project = (wave) => samples.reduce((sum, v, i) => sum + v * wave(radians * i), 0);
  return (2 * Math.hypot(project(Math.cos), project(Math.sin))) / samples.length;
}

function response(folder, testCase) {
  const gainAt = (hertz) =>
    simulate(folder, testCase, 'dc 0 ac 1', `ac lin 1 ${hertz} ${hertz}`, 'vdb(out)')[0][1];
  return { expected: { gainDb: testCase.frequenciesHz.map((hertz) => round(gainAt(hertz), 3)) } };
}

function harmonics(folder, testCase) {
  const { inputHz, inputVolts } = testCase;
  const [coarse, fine] = [STEPS_PER_CYCLE, 2 * STEPS_PER_CYCLE].map((steps) => {
    const rows = settledOutput(folder, testCase, `sin(0 ${inputVolts} ${inputHz})`, inputHz, steps);
    const cycles = splitCycles(rows, inputHz);
    return { cycles, levels: HARMONICS.map((n) => decibels(harmonicVolts(cycles, n))) };
  });
  const expected = reportHarmonics(fine.levels);
  const changes = expected.levelsDb.map((db, i) =>
    db === null ? 0 : Math.abs(fine.levels[i] - coarse.levels[i])
  );
  return {
    expected,
    stability: {
      halvedStepDb: round(Math.max(...changes), 4),
      cycleMismatch: round(cycleMismatch(fine.cycles), 5),
    },
  };
}

function oscillation(folder, testCase) {
  const quarter = 0.25 / testCase.cutoffHz;
  const kick = `pwl(0 0 ${quarter} ${KICK_VOLTS} ${2 * quarter} 0)`;
  const runs = [STEPS_PER_CYCLE, 2 * STEPS_PER_CYCLE].map((steps) =>
    settledOutput(folder, testCase, kick, testCase.cutoffHz / 2, steps)
  );
  if (runs.every((rows) => rmsAboutMean(rows.map(([, volts]) => volts)) < SILENCE_VOLTS)) {
    return { expected: SILENT };
  }
  const [coarse, fine] = runs.map((rows) => {
    const hertz = zeroCrossingHertz(rows);
    const cycles = splitCycles(rows, hertz);
    return { hertz, cycles, volts: rmsAboutMean(cycles.flat()) };
  });
  return {
    expected: reportOscillation(fine.hertz, fine.volts),
    stability: {
      halvedStepDb: round(Math.abs(decibels(fine.volts / coarse.volts)), 4),
      halvedStepCents: round(Math.abs(centsBetween(fine.hertz, coarse.hertz)), 3),
      cycleMismatch: round(cycleMismatch(fine.cycles), 5),
    },
  };
}

const [circuit, casesFile] = process.argv.slice(2);
const folder = fileURLToPath(new URL(circuit, import.meta.url));
if (!casesFile || !existsSync(folder)) {
  console.error('Usage: node test/circuit/measureNetlist.js early|late cases.json');
  process.exit(2);
}

const table = readCases(casesFile).map((testCase) => {
  const result = forKind({ response, harmonics, oscillation }, testCase)(folder, testCase);
  if (!Object.entries(result.stability ?? {}).every(([name, value]) => value <= STABLE[name])) {
    console.error(`${testCase.id} is not stable: ${JSON.stringify(result.stability)}`);
    process.exitCode = 1;
  }
  return { ...testCase, ...result };
});
console.log(formatTable(table));
