// Measures one of the app's filters as measureNetlist.js measures its netlist.
import ceil from 'lodash/ceil.js';
import round from 'lodash/round.js';
import { BLOCK_FRAMES, createBlock } from '../../src/engine/block.js';
import { CIRCUITS } from '../../src/engine/synth/filters/Board.js';
import { cutoffOctaves } from '../../src/engine/synth/filters/Cutoff.js';
import { Oversampler } from '../../src/engine/synth/filters/Oversampler.js';
import { FEWEST_STEPS, stepsNeeded, ZONES } from '../../src/engine/synth/filters/stepZones.js';
import { RATE, decibels, sine } from '../audio/measure.js';
import {
  CYCLES_MEASURED,
  HARMONICS,
  KICK_VOLTS,
  SETTLE_SECONDS,
  SILENCE_VOLTS,
  SILENT,
  forKind,
  reportHarmonics,
  reportOscillation,
  rmsAboutMean,
  zeroCrossingHertz,
} from './method.js';

// The rate of the audio path, which the filters take their input from and give their output to.
const PATH_RATE = 2 * RATE;
const SMALL_SIGNAL_VOLTS = 1e-5;

// Tenths of a second are whole numbers of frames.
const secondsFor = (hertz) => SETTLE_SECONDS + ceil(CYCLES_MEASURED / hertz, 1);

function createFilter(circuit, { filter: kind, peak }, steps) {
  const filter = new CIRCUITS[circuit](RATE, steps, kind);
  filter.setPeak(peak);
  filter.reset();
  return filter;
}

/** The steps a frame that the app takes at a case's settings, for a signal at the audio jack. */
function stepsPlayedWith(circuit, testCase) {
  const filter = createFilter(circuit, testCase, FEWEST_STEPS);
  filter.process(createBlock(), createBlock().fill(cutoffOctaves(testCase.cutoffHz)), 1);
  return stepsNeeded(filter, ZONES[circuit][testCase.filter], 0);
}

function settledOutput(circuit, testCase, signal) {
  const filter = createFilter(circuit, testCase, testCase.steps);
  const oversampler = new Oversampler(testCase.steps);
  const octaves = createBlock().fill(cutoffOctaves(testCase.cutoffHz));
  for (let start = 0; start < signal.length; start += 2 * BLOCK_FRAMES) {
    const block = signal.subarray(start, start + 2 * BLOCK_FRAMES);
    const frames = block.length / 2;
    filter.process(oversampler.raise(block, frames), octaves, frames);
    oversampler.lower(block, frames);
  }
  return signal.subarray(SETTLE_SECONDS * PATH_RATE);
}

/** The peak volts of one partial. The Hann window makes a part cycle at the end harmless. */
function partialVolts(samples, hertz) {
  let inPhase = 0;
  let quadrature = 0;
  samples.forEach((volts, at) => {
    const windowed = volts * (1 - Math.cos((2 * Math.PI * at) / samples.length));
    const radians = (2 * Math.PI * hertz * at) / PATH_RATE;
    inPhase += windowed * Math.cos(radians);
    quadrature += windowed * Math.sin(radians);
  });
  return (2 * Math.hypot(inPhase, quadrature)) / samples.length;
}

const filteredSine = (circuit, testCase, hertz, volts) =>
  settledOutput(circuit, testCase, sine(hertz, secondsFor(hertz), volts, PATH_RATE));

function response(circuit, testCase) {
  const gainAt = (hertz) =>
    partialVolts(filteredSine(circuit, testCase, hertz, SMALL_SIGNAL_VOLTS), hertz) /
    SMALL_SIGNAL_VOLTS;
  return { gainDb: testCase.frequenciesHz.map((hertz) => round(decibels(gainAt(hertz)), 3)) };
}

function harmonics(circuit, testCase) {
  const { inputHz, inputVolts } = testCase;
  const output = filteredSine(circuit, testCase, inputHz, inputVolts);
  return reportHarmonics(HARMONICS.map((n) => decibels(partialVolts(output, n * inputHz))));
}

/** One triangular pulse, half a cutoff period long, and then silence. */
function kick(cutoffHz) {
  const quarterSamples = PATH_RATE / cutoffHz / 4;
  const silence = new Float64Array(Math.round(secondsFor(cutoffHz / 2) * PATH_RATE));
  return silence.map((_, at) => KICK_VOLTS * Math.max(0, 1 - Math.abs(at / quarterSamples - 1)));
}

function oscillation(circuit, testCase) {
  const output = settledOutput(circuit, testCase, kick(testCase.cutoffHz));
  if (rmsAboutMean(output) < SILENCE_VOLTS) return SILENT;
  const hertz = zeroCrossingHertz(Array.from(output, (volts, at) => [at / PATH_RATE, volts]));
  const wholeCycleSamples = output.length - (output.length % (PATH_RATE / hertz));
  return reportOscillation(hertz, rmsAboutMean(output.subarray(0, Math.round(wholeCycleSamples))));
}

/** What the `early` or `late` filter gives for a case, in the form of the case's `expected`. */
export const measureModel = (circuit, testCase, steps = stepsPlayedWith(circuit, testCase)) =>
  forKind({ response, harmonics, oscillation }, testCase)(circuit, { ...testCase, steps });
