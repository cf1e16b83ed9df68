import range from 'lodash/range.js';
import { StyleSheet } from 'react-native';
import StepKey from '../../components/drums/StepKey.js';
import StepLane from '../../components/drums/StepLane.js';
import StepMarker from '../../components/shared/StepMarker.js';
import { spokenButton } from '../../components/shared/spokenButton.js';
import { PALETTE, PART_COLORS, withOpacity } from '../../constants/palette.js';
import { STEPS_PER_BAR } from '../../constants/studio.js';
import {
  useProjectEdit,
  useProjectStore,
  useProjectValue,
} from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { editedPart, partName, spreadStep } from '../../model/drumParts.js';
import { editedPattern, isPartHeard } from '../../model/pattern.js';
import { usePlayingStep } from '../usePlaying.js';
import { useHitWhileStopped, usePartValue } from './usePart.js';

function PartStep({ row, step, onPress }) {
  const [isOn, isSkipped] = usePartValue(row, (part) => [part.steps[step], step >= part.stepCount]);
  return (
    <StepKey
      {...spokenButton(`${partName(row)} step ${step + 1}`, () => onPress(step))}
      role="switch"
      aria-checked={isOn}
      color={PART_COLORS[row]}
      step={step}
      isOn={isOn}
      isSkipped={isSkipped}
    />
  );
}

/** A part's 16 steps and its playhead. */
export default function PartSteps({ row }) {
  const { haptics } = useServices();
  const store = useProjectStore();
  const edit = useProjectEdit();
  const isHeard = useProjectValue((project) => isPartHeard(editedPattern(project), row));
  const playingStep = usePlayingStep('partSteps', row);
  const hitWhileStopped = useHitWhileStopped(row);

  function handlePress(step, finger) {
    const isOn = !editedPart(store.getState().present, row).steps[step];
    if (isOn) hitWhileStopped();
    edit((project) => (editedPart(project, row).steps[step] = isOn), finger);
    haptics.tap();
  }

  function handleSlide(firstStep, step, finger) {
    edit((project) => spreadStep(editedPart(project, row), firstStep, step), finger);
  }

  return (
    <StepLane
      testID={`${partName(row)} steps`}
      onPress={handlePress}
      onSlide={handleSlide}
      style={!isHeard && styles.unheard}
    >
      {range(STEPS_PER_BAR).map((step) => (
        <PartStep key={step} row={row} step={step} onPress={handlePress} />
      ))}
      <StepMarker testID={`${partName(row)} playhead`} step={playingStep} style={styles.playhead} />
    </StepLane>
  );
}

const styles = StyleSheet.create({
  unheard: { opacity: 0.35 },
  // White, because teal is lost among six bright colours.
  playhead: {
    borderColor: PALETTE.text,
    backgroundColor: withOpacity(PALETTE.text, 0.22),
    boxShadow: `0 0 8px ${withOpacity(PALETTE.text, 0.4)}`,
  },
});
