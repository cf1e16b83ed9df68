import { useCallback } from 'react';
import Light from '../../components/shared/Light.js';
import { PALETTE } from '../../constants/palette.js';
import { useFeedValue } from '../../contexts/useSoundFeed.js';

/** Follows the voltage at an LFO or trigger output. */
export default function JackLight({ jackId }) {
  const selectLevel = useCallback((lights) => lights[jackId], [jackId]);
  const level = useFeedValue('lights', selectLevel, 0);
  return <Light testID={`${jackId} light`} level={level} color={PALETTE.record} size={7} />;
}
