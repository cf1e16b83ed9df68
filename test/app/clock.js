import { act } from '@testing-library/react-native';

/**
 * From here on, time passes only in `waitMs` and while a `findBy` or `waitFor` retries. So a test
 * sees the same on a slow machine as on a fast one, and no timer renders behind its back.
 */
export function stopClock() {
  // JSZip hangs without these three.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

export const waitMs = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
