import clamp from 'lodash/clamp.js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import StepGrid from '../../components/sequencer/StepGrid.js';
import { useIsCompact } from '../../components/shared/useIsCompact.js';
import { TOUCH_SIZE } from '../../constants/palette.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { editedChannel } from '../../model/sequencerChannel.js';
import { usePlayingStep } from '../usePlayingStep.js';
import { channelName } from './controlNames.js';
import StepRotary from './StepRotary.js';
import StepSwitch from './StepSwitch.js';

const KNOB_SHARE_OF_WINDOW = 0.046;
const LARGEST_KNOB = 64;

export default function ChannelSteps({ row, style }) {
  const isCompact = useIsCompact();
  const { width } = useWindowDimensions();
  const stepCount = useProjectValue((project) => editedChannel(project, row).stepCount);
  const playingStep = usePlayingStep('channelSteps', row);
  const knobSize = clamp(Math.round(width * KNOB_SHARE_OF_WINDOW), TOUCH_SIZE, LARGEST_KNOB);

  const renderStep = (step) => (
    <View key={step} style={[styles.step, step >= stepCount && styles.unused]}>
      <StepRotary row={row} step={step} size={knobSize} style={styles.knob} />
      <StepSwitch row={row} step={step} />
    </View>
  );

  return (
    <StepGrid
      name={channelName(row)}
      rows={isCompact ? 2 : 1}
      playingStep={playingStep}
      renderStep={renderStep}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, paddingHorizontal: 3, paddingBottom: 3 },
  unused: { opacity: 0.3 },
  knob: { flex: 1 },
});
