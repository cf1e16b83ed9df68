import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Padding that clears the notch and the home bar, and is at least `least` on every side. */
export function useSafePadding(least = 0) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return {
    paddingTop: Math.max(top, least),
    paddingBottom: Math.max(bottom, least),
    paddingLeft: Math.max(left, least),
    paddingRight: Math.max(right, least),
  };
}
