import memoize from 'lodash/memoize.js';
import { pitchHz } from '../../../test/audio/hear.js';
import { between, centroidHz, onsets, peak, peakDb, RATE } from '../../../test/audio/measure.js';
import { fromPcm } from '../../../test/audio/rig.js';
import { captureDrum } from '../../engine/capture.js';
import { INIT_PROGRAM } from '../program.js';
import { recipeFor, STARTING_RECIPES } from './drumRecipes.js';
import { SOUNDS_BY_CATEGORY, templateProgram } from './sounds.js';

const captured = memoize(
  (name) => fromPcm(captureDrum(recipeFor(templateProgram(name)), 120)).left
);

test('the six parts start as a kick, a snare, a clap, two hats and a tom', () => {
  expect(STARTING_RECIPES.map(({ program }) => program.name)).toEqual([
    'Punch kick',
    'Snare',
    'Clap',
    'Closed hat',
    'Open hat',
    'Low tom',
  ]);
});

test('a sound that is no drum is sampled as a short middle C', () => {
  expect(recipeFor(INIT_PROGRAM)).toEqual({ program: INIT_PROGRAM, note: 60, gateSeconds: 0.25 });
});

test('a slow sound is held until its attack is over', () => {
  expect(recipeFor(templateProgram('Choir')).gateSeconds).toBeCloseTo(0.45);
});

test('a very slow sound still leaves half of the sample for its release', () => {
  expect(recipeFor(templateProgram('Engine room')).gateSeconds).toBe(1);
});

describe.each(SOUNDS_BY_CATEGORY.Drums)('a capture of $name', ({ name }) => {
  test('peaks between -12 and -3 dBFS', () => {
    expect(peakDb(captured(name))).toBeGreaterThan(-12);
    expect(peakDb(captured(name))).toBeLessThan(-3);
  });

  test('has died away when it ends', () => {
    expect(peakDb(captured(name).slice(-0.01 * RATE))).toBeLessThan(-45);
  });
});

test('the kick settles on a low G', () => {
  expect(pitchHz(between(captured('Punch kick'), 0.09, 0.28))).toBeCloseTo(49, 0);
});

test('the clap is three bursts and then its tail', () => {
  const start = between(captured('Clap'), 0, 0.04);

  expect(onsets(start, { threshold: peak(start) / 3, quietFrames: 0.003 * RATE })).toHaveLength(4);
});

test.each(['Closed hat', 'Open hat', 'Noise hat'])('%s is centred above 6 kHz', (name) => {
  expect(centroidHz(between(captured(name), 0, 0.05))).toBeGreaterThan(6000);
});

test('the closed hat trims to under 0.3 s', () => {
  expect(captured('Closed hat').length / RATE).toBeLessThan(0.3);
});
