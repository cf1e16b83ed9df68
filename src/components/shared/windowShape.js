// Layout follows the window, because a system may split the screen or overrule the landscape lock.
import { useWindowDimensions } from 'react-native';

const SMALLEST_TABLET = { width: 1000, height: 680 };
const SMALLEST_UPRIGHT_PHONE = { width: 375, height: 740 };
const SHORT_BELOW_HEIGHT = 600;

export const NARROWEST_LANDSCAPE = 640;

const isAtLeast = (size, least) => size.width >= least.width && size.height >= least.height;

/** Whether the window takes the phone layout. A tablet held upright or split in two does too. */
export const useIsCompact = () => !isAtLeast(useWindowDimensions(), SMALLEST_TABLET);

/** Whether the window is as low as a phone's. An upright tablet is compact, but not short. */
export const useIsShort = () => useWindowDimensions().height < SHORT_BELOW_HEIGHT;

export function useIsUpright() {
  const { width, height } = useWindowDimensions();
  return height > width;
}

/** Whether the window has the shape of an upright phone. Rows then stack. */
export function useIsNarrow() {
  const size = useWindowDimensions();
  return size.width < NARROWEST_LANDSCAPE && isAtLeast(size, SMALLEST_UPRIGHT_PHONE);
}
