import { useWindowDimensions } from 'react-native';

/** Whether the window is as low as a phone's. An upright tablet is compact, but not short. */
export const useIsShort = () => useWindowDimensions().height < 600;
