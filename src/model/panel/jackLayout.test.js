import { JACKS } from '../../constants/jacks.js';
import { SQUARE_JACK_ROWS, WIDE_JACK_ROWS } from '../../constants/panels.js';
import { layOutJacks } from './jackLayout.js';

const SMALL_TABLET = layOutJacks(SQUARE_JACK_ROWS, { width: 450, height: 360 });
const SMALL_PHONE = layOutJacks(WIDE_JACK_ROWS, { width: 659, height: 219 });

describe.each([
  ['tablet', SMALL_TABLET],
  ['phone', SMALL_PHONE],
])('on a small %s', (_, layout) => {
  test('every jack is mounted once', () => {
    const mounted = layout.plates.flatMap(({ jackIds }) => jackIds);

    expect(mounted.sort()).toEqual(Object.keys(JACKS).sort());
  });

  test('every jack has room for a fingertip', () => {
    const widths = Object.values(layout.jacks).map(({ width }) => width);

    expect(Math.min(...widths)).toBeGreaterThanOrEqual(40);
  });

  test('the plates fill the panel exactly', () => {
    const frames = layout.plates.map(({ frame }) => frame);

    expect(Math.max(...frames.map(({ left, width }) => left + width))).toBeCloseTo(layout.width);
    expect(Math.max(...frames.map(({ top, height }) => top + height))).toBeCloseTo(layout.height);
  });
});

test('a phone keeps the last place free for a key', () => {
  expect(SMALL_PHONE.keyFrame.left).toBeGreaterThan(SMALL_PHONE.jacks.processorTriggerOut.x);
});

test('sockets keep a size in a space too low for their rows, as while the window turns', () => {
  const { socketRadius } = layOutJacks(SQUARE_JACK_ROWS, { width: 659, height: 150 });

  expect(socketRadius).toBeGreaterThan(0);
});
