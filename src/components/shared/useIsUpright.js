import { useWindowDimensions } from 'react-native';

/** Whether the system has overruled the landscape lock. */
export function useIsUpright() {
  const { width, height } = useWindowDimensions();
  return height > width;
}
