import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTapGesture } from 'react-native-gesture-handler';

// A finger may rest on Play and lift on the beat. The default gives up after half a second.
const LONGEST_TAP_MS = 60_000;
const SLOP_POINTS = 24;

/** `[gesture, isPressed]`. The settings are memoised, because each new set goes to native code. */
export function useTap(onTap, isEnabled) {
  const [isPressed, setIsPressed] = useState(false);
  const onTapRef = useRef(onTap);
  useLayoutEffect(() => void (onTapRef.current = onTap));

  const config = useMemo(
    () => ({
      // Without Reanimated the callbacks are plain functions on a device too, never worklets.
      disableReanimated: true,
      enabled: isEnabled,
      maxDuration: LONGEST_TAP_MS,
      maxDistance: SLOP_POINTS,
      touchAction: 'manipulation',
      onBegin: () => setIsPressed(true),
      onActivate: () => onTapRef.current(),
      onFinalize: () => setIsPressed(false),
    }),
    [isEnabled]
  );

  return [useTapGesture(config), isPressed];
}
