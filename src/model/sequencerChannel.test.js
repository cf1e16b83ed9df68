import { blankProject } from '../../test/blankProject.js';
import { DESTINATIONS } from './destinations.js';
import {
  advanceSwitch,
  destinationName,
  editedChannel,
  setDestination,
  stepControl,
} from './sequencerChannel.js';

test('a channel cannot take the destination of another', () => {
  const project = blankProject((draft) => setDestination(draft, 1, 'note'));

  expect(editedChannel(project, 1).destination).toBe('volume');
});

test('a flat row sent to a synth control starts where that knob stands', () => {
  const project = blankProject((draft) => {
    draft.program.params.lowpassPeak = 0.25;
    setDestination(draft, 1, 'param:lowpassPeak');
  });

  expect(editedChannel(project, 1).steps).toEqual(Array(16).fill(0.25));
});

test('a flat row sent to a jack starts at 0 V', () => {
  const project = blankProject((draft) => setDestination(draft, 1, 'cv:gainIn'));

  expect(editedChannel(project, 1).steps).toEqual(Array(16).fill(0));
});

test('a row with a shape keeps it at its new destination', () => {
  const project = blankProject((draft) => {
    editedChannel(draft, 1).steps[1] = 0.3;
    setDestination(draft, 1, 'cv:gainIn');
  });

  expect(editedChannel(project, 1).steps.slice(0, 3)).toEqual([1, 0.3, 1]);
});

test.each([
  ['off', 'on'],
  ['on', 'tie'],
  ['tie', 'off'],
])('a switch goes from %s to %s', (from, to) => {
  const channel = { switches: [from] };

  advanceSwitch(channel, 0);

  expect(channel.switches).toEqual([to]);
});

test.each([
  ['note', 'C1', 'C5'],
  ['volume', '0%', '100%'],
  ['pan', 'L 100', 'R 100'],
  ['cv:gainIn', '0 V', '5 V'],
  ['param:lowpassCutoff', '12.5 Hz', '20 kHz'],
])('knobs on %s read from %s to %s', (destination, ...ends) => {
  const { range, format } = stepControl(destination);

  expect([format(range.toValue(0)), format(range.toValue(1))]).toEqual(ends);
});

test('knobs on a synced LFO rate read in note values', () => {
  const { range, format } = stepControl('param:lfoRate', true);

  expect(format(range.toValue(1))).toBe('1/32');
});

test('no two destinations share a name', () => {
  expect(new Set(DESTINATIONS.map(destinationName)).size).toBe(DESTINATIONS.length);
});
