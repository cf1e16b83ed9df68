import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { needleDegrees } from '../../components/mixer/vuGeometry.js';
import VuMeter from '../../components/mixer/VuMeter.js';
import { useSoundFeed } from '../../contexts/useSoundFeed.js';

export default function OutputMeter({ height }) {
  const leftDegrees = useSharedValue(needleDegrees(0));
  const rightDegrees = useSharedValue(needleDegrees(0));
  const overload = useSharedValue(0);

  const handleReading = useCallback(
    ({ left, right, isOverloaded }) => {
      leftDegrees.set(needleDegrees(left));
      rightDegrees.set(needleDegrees(right));
      overload.set(Number(isOverloaded));
    },
    [leftDegrees, rightDegrees, overload]
  );
  useSoundFeed('meter', handleReading);

  return (
    <VuMeter
      leftDegrees={leftDegrees}
      rightDegrees={rightDegrees}
      overload={overload}
      height={height}
    />
  );
}
