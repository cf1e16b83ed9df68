// Where the transport is, as shared values for a StepMarker: counted from 0, or null for nowhere.
import { useCallback } from 'react';
import { useProjectValue } from '../contexts/OpenProjectContext.js';
import { useFeedValue } from '../contexts/useSoundFeed.js';

const fromZero = (number) => (number === null ? null : number - 1);
const selectBar = ({ bar }) => fromZero(bar);
const selectSlot = ({ patternIndex }) => fromZero(patternIndex);

export const usePlayingBar = () => useFeedValue('position', selectBar);

export const usePlayingSlot = () => useFeedValue('position', selectSlot);

/** The step of one of the 'channelSteps' or 'partSteps', while the edited pattern is playing. */
export function usePlayingStep(rows, row) {
  const currentPattern = useProjectValue((project) => project.currentPattern);
  const selectStep = useCallback(
    (position) => (position.patternIndex === currentPattern ? position[rows][row] : null),
    [currentPattern, rows, row]
  );
  return useFeedValue('position', selectStep);
}
