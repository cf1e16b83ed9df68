import {
  RATE,
  between,
  centsBetween,
  largestStep,
  peak,
  rmsDb,
  sine,
} from '../../../../test/audio/measure.js';
import { fundamental, worstAlias } from '../../../../test/audio/spectrum.js';
import { BLOCK_FRAMES, createBlock } from '../../block.js';
import { cutoffOctaves } from './Cutoff.js';
import { FilterPair } from './FilterPair.js';

const STEP_RATE = 2 * RATE;
const OSCILLATOR_VOLTS = 0.9;

function createPair(circuit, { highpassPeak = 0, lowpassPeak = 0, rate = RATE } = {}) {
  const pair = new FilterPair(rate);
  pair.setCircuit(circuit);
  pair.setPeak('highpass', highpassPeak);
  pair.setPeak('lowpass', lowpassPeak);
  pair.reset();
  return pair;
}

function setBothPeaks(pair, peak) {
  pair.setPeak('highpass', peak);
  pair.setPeak('lowpass', peak);
}

/** A cutoff is a number of hertz, or a function from the frame to one. */
function play(pair, input, { highpass = 12.5, lowpass = 20000, blockFrames = BLOCK_FRAMES } = {}) {
  const output = input.slice();
  for (let start = 0; 2 * start < output.length; start += blockFrames) {
    const block = output.subarray(2 * start, 2 * (start + blockFrames));
    const octavesOf = (cutoff) =>
      createBlock().map((_, frame) =>
        cutoffOctaves(typeof cutoff === 'number' ? cutoff : cutoff(start + frame))
      );
    pair.process(block, octavesOf(highpass), octavesOf(lowpass), block.length / 2);
  }
  return output;
}

const tone = (hertz, volts, seconds = 0.2) => sine(hertz, seconds, volts, STEP_RATE);
const silence = (seconds) => tone(0, 0, seconds);
const tap = (seconds) => silence(seconds).fill(0.1, 0, 2);
const lastHalf = (samples) => samples.slice(samples.length / 2);

function aliasFreeSaw(hertz, seconds = 0.8) {
  const saw = silence(seconds);
  for (let harmonic = 1; harmonic * hertz < 20000; harmonic++) {
    const volts = (2 * OSCILLATOR_VOLTS) / (Math.PI * harmonic);
    tone(harmonic * hertz, volts, seconds).forEach((sample, at) => (saw[at] += sample));
  }
  return saw;
}

describe.each(['early', 'late'])('the %s circuit', (circuit) => {
  const otherCircuit = circuit === 'early' ? 'late' : 'early';
  const singing = { highpassPeak: 1, lowpassPeak: 1 };

  test.each([1046.5, 4186.01])('keeps aliases of an open %d Hz saw 95 dB down', (hertz) => {
    const output = play(createPair(circuit), aliasFreeSaw(hertz));
    expect(worstAlias(lastHalf(output), STEP_RATE, hertz).db).toBeLessThan(-95);
  });

  test.each([1200, 2000, 4000])('keeps aliases 95 dB down at a resonant %d Hz', (lowpass) => {
    const output = play(createPair(circuit, { lowpassPeak: 0.7 }), aliasFreeSaw(1046.5), {
      lowpass,
    });
    expect(worstAlias(lastHalf(output), STEP_RATE, 1046.5).db).toBeLessThan(-95);
  });

  test('sings at 55 Hz within 0.3 s of a faint tap', () => {
    const output = play(createPair(circuit, { lowpassPeak: 1 }), tap(0.4), { lowpass: 55 });
    expect(peak(between(output, 0.28, 0.3, STEP_RATE))).toBeGreaterThan(0.7);
  });

  test('sings at the same pitch at 44.1 and 48 kHz', () => {
    const [hertz, otherHertz] = [44100, 48000].map((rate) => {
      const output = play(createPair(circuit, { lowpassPeak: 1, rate }), tap(0.2), {
        lowpass: 1000,
      });
      return fundamental(lastHalf(output), 2 * rate, 970).hz;
    });
    expect(Math.abs(centsBetween(hertz, otherHertz))).toBeLessThan(1);
  });

  test('holds a cutoff beyond the knob at the end of the knob', () => {
    const input = tone(5000, 0.5);
    const beyond = play(createPair(circuit), input, { highpass: 1e-9, lowpass: 1e12 });
    expect(rmsDb(beyond)).toBeCloseTo(rmsDb(play(createPair(circuit), input)), 4);
  });

  test('gives the same samples at any block size', () => {
    const lowpass = (frame) => (frame < 300 ? 200 + frame : 3000);
    const inBlocksOf = (blockFrames) =>
      play(createPair(circuit, singing), tone(220, 1, 0.02), { lowpass, blockFrames });
    expect(inBlocksOf(7)).toEqual(inBlocksOf(BLOCK_FRAMES));
  });

  test('plays as new after a reset', () => {
    const pair = createPair(circuit, singing);
    const first = play(pair, tone(220, 1, 0.02));
    pair.reset();
    expect(play(pair, tone(220, 1, 0.02))).toEqual(first);
  });

  test.each([
    ['gives way to the other circuit', (pair) => pair.setCircuit(otherCircuit)],
    ['takes a jump of both peaks', (pair) => setBothPeaks(pair, 0.7)],
  ])('%s without a click', (_, change) => {
    const pair = createPair(circuit);
    const input = tone(202.5, OSCILLATOR_VOLTS);
    const before = lastHalf(play(pair, input.slice(0, input.length / 2), { lowpass: 3000 }));
    change(pair);
    const after = play(pair, lastHalf(input), { lowpass: 3000 });
    expect(largestStep([...before, ...after])).toBeLessThan(1.25 * largestStep(before));
  });

  test('plays on after an input that is not a number', () => {
    const output = play(createPair(circuit), tone(440, 0.5).fill(NaN, 100, 101));
    expect(peak(output)).toBeLessThan(1);
    expect(peak(lastHalf(output))).toBeGreaterThan(0.4);
  });

  describe.each([44100, 48000])('singing, with a 20 V square wave, at %d Hz', (rate) => {
    const square = tone(3001, 1).map((volts) => 20 * Math.sign(volts));
    const cutoffs = [
      ['at the bottom', 12.5],
      ['at the top', 20000],
      ['leaping from end to end', (frame) => (frame % 6 < 3 ? 12.5 : 20000)],
      ['swept at audio rate', (frame) => 500 * 40 ** Math.sin(frame / 9)],
    ];

    test.each(cutoffs)('stays bounded with its cutoffs %s', (_, cutoff) => {
      const pair = createPair(circuit, { ...singing, rate });
      expect(peak(play(pair, square, { highpass: cutoff, lowpass: cutoff }))).toBeLessThan(40);
    });

    test.each(cutoffs)('recovers from its cutoffs %s', (_, cutoff) => {
      const levelDb = (pair) => rmsDb(lastHalf(play(pair, tone(440, 0.5, 0.6), { highpass: 100 })));
      const pair = createPair(circuit, { ...singing, rate });
      play(pair, square, { highpass: cutoff, lowpass: cutoff });
      setBothPeaks(pair, 0);
      expect(levelDb(pair)).toBeCloseTo(levelDb(createPair(circuit, { rate })), 1);
    });
  });
});

test('a quiet tone passes the open early filters at its own level', () => {
  const input = tone(440, 0.01);
  expect(rmsDb(lastHalf(play(createPair('early'), input)))).toBeCloseTo(rmsDb(input), 1);
});

test('one oscillator is equally loud through both circuits', () => {
  const saw = aliasFreeSaw(440, 0.2);
  const levelDb = (circuit) => rmsDb(lastHalf(play(createPair(circuit), saw)));
  expect(Math.abs(levelDb('late') - levelDb('early'))).toBeLessThan(0.3);
});

test.each([44100, 48000])('full peak on the open early low-pass makes no tone at %d Hz', (rate) => {
  const output = play(createPair('early', { lowpassPeak: 1, rate }), tap(0.2));
  expect(largestStep(lastHalf(output))).toBeLessThan(1e-5);
});

test('choosing the circuit that is already playing changes nothing', () => {
  const [chosenAgain, untouched] = [createPair('late'), createPair('late')];
  const input = tone(220, 1, 0.02);
  [chosenAgain, untouched].forEach((pair) => play(pair, input));
  chosenAgain.setCircuit('late');
  expect(play(chosenAgain, input)).toEqual(play(untouched, input));
});
