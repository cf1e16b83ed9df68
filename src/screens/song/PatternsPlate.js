import { StyleSheet, View } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import Faceplate from '../../components/shared/Faceplate.js';
import StepMarker from '../../components/shared/StepMarker.js';
import { useIsCompact, useIsUpright } from '../../components/shared/windowShape.js';
import { GAP, TOUCH_SIZE } from '../../constants/palette.js';
import { PATTERN_COUNT } from '../../constants/studio.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { editedPattern } from '../../model/pattern.js';
import { usePlayingSlot } from '../usePlaying.js';
import PatternActions from './PatternActions.js';
import PatternSlots from './PatternSlots.js';

const SLOTS_PER_SIDE = Math.sqrt(PATTERN_COUNT);

function EditedPatternName() {
  const name = useProjectValue((project) => editedPattern(project).name);
  return <AppText kind="value">{name}</AppText>;
}

export default function PatternsPlate({ copied, onCopy }) {
  const sidewaysStyles = useIsCompact() ? phoneStyles : tabletStyles;
  const layout = useIsUpright() ? uprightStyles : sidewaysStyles;
  const playingSlot = usePlayingSlot();
  return (
    <Faceplate title="Patterns" accessory={<EditedPatternName />} style={layout.plate}>
      <View style={[styles.content, layout.content]}>
        <PatternSlots columns={SLOTS_PER_SIDE} style={layout.slots}>
          <StepMarker
            testID="Playing pattern"
            step={playingSlot}
            columns={SLOTS_PER_SIDE}
            rows={SLOTS_PER_SIDE}
          />
        </PatternSlots>
        <PatternActions copied={copied} onCopy={onCopy} style={[styles.actions, layout.actions]} />
      </View>
    </Faceplate>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, padding: GAP.xs, gap: GAP.xs },
  actions: { gap: GAP.xs, padding: 2 },
});

const tabletStyles = StyleSheet.create({
  plate: { width: '26%' },
  slots: { flex: 1 },
  actions: { flexDirection: 'row' },
});

const uprightStyles = StyleSheet.create({
  plate: { height: '26%', minHeight: 206 },
  content: { flexDirection: 'row' },
  slots: { flex: 6 },
  actions: { flex: 1 },
});

const phoneStyles = StyleSheet.create({
  content: { flexDirection: 'row', gap: 0 },
  slots: { width: SLOTS_PER_SIDE * TOUCH_SIZE },
});
