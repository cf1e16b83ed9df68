import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useProjectValue } from '../contexts/OpenProjectContext.js';
import { useSoundFeed } from '../contexts/useSoundFeed.js';

/**
 * A shared value with the step that one of the 'channelSteps' or 'partSteps' is playing. It is
 * null unless the pattern being edited is the one that plays.
 */
export function usePlayingStep(rows, rowIndex) {
  const currentPattern = useProjectValue((project) => project.currentPattern);
  const step = useSharedValue(null);
  const handlePosition = useCallback(
    (position) => {
      step.set(position.patternIndex === currentPattern ? position[rows][rowIndex] : null);
    },
    [step, currentPattern, rows, rowIndex]
  );
  useSoundFeed('position', handlePosition);
  return step;
}
