import { CONTROLS } from '../../constants/controls.js';
import { STEP_RANGES } from '../destinations.js';
import { readChannelRow, readDrumRow } from './notation.js';

test('an x in a drum row is a hit, and a bar line takes no step', () => {
  expect(readDrumRow('x.|.x').steps.slice(0, 4)).toEqual([true, false, false, true]);
});

test('a short row cycles at its own length', () => {
  expect(readDrumRow('x..').stepCount).toBe(3);
});

test('a short row is repeated over the steps that it leaves', () => {
  expect(readChannelRow('volume', '0.5').steps).toEqual(Array(16).fill(0.5));
});

test('holds and slides are ties, and a rest is off', () => {
  const { switches } = readChannelRow('note', 'A2 - | ~C3 .');

  expect(switches.slice(0, 4)).toEqual(['on', 'tie', 'tie', 'off']);
});

test('a step with no note of its own takes the one before it, or else the first', () => {
  const { steps } = readChannelRow('note', '. A2 - ~C#3 .');

  expect(steps.slice(0, 5).map(STEP_RANGES.note.toValue)).toEqual([45, 45, 45, 49, 49]);
});

test('a parameter row is in its control’s units', () => {
  const [position] = readChannelRow('param:lowpassCutoff', '800').steps;

  expect(CONTROLS.lowpassCutoff.range.toValue(position)).toBeCloseTo(800);
});

test('a voltage row is in volts', () => {
  expect(readChannelRow('cv:gainIn', '2.5').steps[0]).toBe(0.5);
});
