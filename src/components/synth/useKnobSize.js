import { useWindowDimensions } from 'react-native';

/** The size of the panel's knobs, in points: at most these shares of the window. */
export function useKnobSize({ ofWidth, ofHeight }) {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(width * ofWidth, height * ofHeight));
}
