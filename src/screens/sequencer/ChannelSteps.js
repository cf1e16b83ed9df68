import { StyleSheet, useWindowDimensions, View } from 'react-native';
import StepGrid from '../../components/sequencer/StepGrid.js';
import { useIsCompact, useIsNarrow } from '../../components/shared/windowShape.js';
import { TOUCH_SIZE } from '../../constants/palette.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { channelName, editedChannel } from '../../model/sequencerChannel.js';
import { usePlayingStep } from '../usePlaying.js';
import StepRotary from './StepRotary.js';
import StepSwitch from './StepSwitch.js';

const KNOB_SHARE_OF_WIDTH = 0.048;
const KNOB_SHARE_OF_HEIGHT = 0.11;
const HEIGHT_WITHOUT_KNOBS = 570;

/** As large as lets 16 knobs across and three down fit the window. */
const tabletKnobSize = ({ width, height }) =>
  Math.floor(Math.min(width * KNOB_SHARE_OF_WIDTH, (height - HEIGHT_WITHOUT_KNOBS) / 3));

/** A finger's size, or more where a small tablet shows one channel at a time. */
const compactKnobSize = ({ width, height }) =>
  height > width ? TOUCH_SIZE : Math.max(TOUCH_SIZE, Math.floor(height * KNOB_SHARE_OF_HEIGHT));

export default function ChannelSteps({ row, style }) {
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const windowSize = useWindowDimensions();
  const stepCount = useProjectValue((project) => editedChannel(project, row).stepCount);
  const playingStep = usePlayingStep('channelSteps', row);
  const knobSize = isCompact ? compactKnobSize(windowSize) : tabletKnobSize(windowSize);
  const compactRows = isNarrow ? 4 : 2;

  const renderStep = (step) => (
    <View key={step} style={[styles.step, step >= stepCount && styles.unused]}>
      <StepRotary row={row} step={step} size={knobSize} style={styles.knob} />
      <StepSwitch row={row} step={step} />
    </View>
  );

  return (
    <StepGrid
      name={channelName(row)}
      rows={isCompact ? compactRows : 1}
      playingStep={playingStep}
      renderStep={renderStep}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, paddingHorizontal: 3, paddingBottom: 3 },
  unused: { opacity: 0.3 },
  knob: { flexGrow: 1 },
});
