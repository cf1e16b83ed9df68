import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import Light from '../../components/shared/Light.js';
import { PALETTE } from '../../constants/palette.js';
import { useSoundFeed } from '../../contexts/useSoundFeed.js';

/** Follows the voltage at an LFO or trigger output. */
export default function JackLight({ jackId }) {
  const level = useSharedValue(0);
  useSoundFeed(
    'lights',
    useCallback((lights) => level.set(lights[jackId]), [level, jackId])
  );
  return <Light testID={`${jackId} light`} level={level} color={PALETTE.record} size={7} />;
}
