import { useDeferredValue } from 'react';
import { View } from 'react-native';

/**
 * Builds a large screen in short slices, after the tap that opened it has been answered. Touches
 * are handled between the slices.
 */
export default function Deferred({ children }) {
  const isBuilt = useDeferredValue(true, false);
  return isBuilt ? children : <View testID="being built" />;
}
