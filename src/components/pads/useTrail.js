import { useRef } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

export const TRAIL_MS = 700;

const FADE = { duration: TRAIL_MS, easing: Easing.linear };

/**
 * Where a finger has lately been. `points` and `nowMs` are shared values, and the clock runs on
 * by itself only until the newest point has faded.
 */
export function useTrail() {
  const recentRef = useRef([]);
  const points = useSharedValue([]);
  const nowMs = useSharedValue(0);

  /** A point that `isLanding` is not joined to the one before. */
  function extend({ x, y }, isLanding) {
    const ms = Date.now();
    const unfaded = recentRef.current.filter((point) => ms - point.ms < TRAIL_MS);
    // Every stroke repeats a point on each frame of its life, so it is formatted only once.
    const pathXY = `${x.toFixed(1)} ${y.toFixed(1)}`;
    recentRef.current = [...unfaded, { x, y, pathXY, ms, isLanding }];
    points.set(recentRef.current);
    nowMs.set(ms);
    nowMs.set(withTiming(ms + TRAIL_MS, FADE));
  }

  return { points, nowMs, extend };
}
