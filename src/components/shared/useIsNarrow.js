import { useWindowDimensions } from 'react-native';

export const NARROWEST_LANDSCAPE = 640;

/** Whether the system has forced a window with the shape of an upright phone. Rows then stack. */
export function useIsNarrow() {
  const { width, height } = useWindowDimensions();
  return width < NARROWEST_LANDSCAPE && width >= 375 && height >= 740;
}
