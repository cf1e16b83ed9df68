import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { waitMs } from './clock.js';

const PAST_ANY_FADE_MS = 300;

const FIRST_STEP = {
  isPlaying: true,
  bar: null,
  patternIndex: 1,
  step: 0,
  channelSteps: [0, 0, 0],
  partSteps: [0, 0, 0, 0, 0, 0],
};

/** Sends a reading as the engine would, and lets its animations finish. */
export async function report(fake, feed, reading) {
  await act(() => fake.emit(feed, reading));
  await waitMs(PAST_ANY_FADE_MS);
}

export const reportPosition = (fake, position) =>
  report(fake, 'position', { ...FIRST_STEP, ...position });

export const animatedStyleOf = (testID) => getAnimatedStyle(screen.getByTestId(testID));

/** Where a StepMarker stands, as `{ column, row }` from 0, or null while it is hidden. */
export function markedCell(testID) {
  const { opacity, transform } = animatedStyleOf(testID);
  const [{ translateX }, { translateY }] = transform;
  const cell = { column: parseFloat(translateX) / 100, row: parseFloat(translateY) / 100 };
  return opacity === 0 ? null : cell;
}
