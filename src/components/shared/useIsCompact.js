import { useWindowDimensions } from 'react-native';

/** Whether the window takes the phone layout. A tablet held upright or split in two does too. */
export function useIsCompact() {
  const { width, height } = useWindowDimensions();
  return width < 1000 || height < 680;
}
