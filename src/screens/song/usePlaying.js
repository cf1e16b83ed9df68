import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useSoundFeed } from '../../contexts/useSoundFeed.js';

/** A shared value with the 'bar' or 'patternIndex' that plays, counted from 0, or null. */
export function usePlaying(field) {
  const playing = useSharedValue(null);
  const handlePosition = useCallback(
    (position) => playing.set(position[field] === null ? null : position[field] - 1),
    [playing, field]
  );
  useSoundFeed('position', handlePosition);
  return playing;
}
