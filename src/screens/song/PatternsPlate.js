import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import Faceplate from '../../components/shared/Faceplate.js';
import StepMarker from '../../components/shared/StepMarker.js';
import { useIsCompact } from '../../components/shared/useIsCompact.js';
import { useIsUpright } from '../../components/shared/useIsUpright.js';
import PatternSlotKey from '../../components/song/PatternSlotKey.js';
import { GAP, TOUCH_SIZE } from '../../constants/palette.js';
import { PATTERN_COUNT } from '../../constants/studio.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { editedPattern, selectPattern } from '../../model/pattern.js';
import { usePlayingSlot } from '../usePlaying.js';
import PatternActions from './PatternActions.js';

const SLOTS_PER_SIDE = Math.sqrt(PATTERN_COUNT);
const SLOT_ROWS = chunk(range(1, PATTERN_COUNT + 1), SLOTS_PER_SIDE);

function EditedPatternName() {
  const name = useProjectValue((project) => editedPattern(project).name);
  return <AppText kind="value">{name}</AppText>;
}

function PatternSlot({ index }) {
  const { createId } = useServices();
  const edit = useProjectEdit();
  const pattern = useProjectValue((project) => project.patterns[index - 1]);
  const isEdited = useProjectValue((project) => project.currentPattern === index);
  return (
    <PatternSlotKey
      index={index}
      pattern={pattern}
      isEdited={isEdited}
      onPress={() => edit((project) => selectPattern(project, index, createId()))}
    />
  );
}

export default function PatternsPlate({ copied, onCopy }) {
  const sidewaysStyles = useIsCompact() ? phoneStyles : tabletStyles;
  const layout = useIsUpright() ? uprightStyles : sidewaysStyles;
  const playingSlot = usePlayingSlot();
  return (
    <Faceplate title="Patterns" accessory={<EditedPatternName />} style={layout.plate}>
      <View style={[styles.content, layout.content]}>
        <View role="radiogroup" aria-label="Patterns" style={layout.slots}>
          {SLOT_ROWS.map((indexes, row) => (
            <View key={row} style={styles.row}>
              {indexes.map((index) => (
                <PatternSlot key={index} index={index} />
              ))}
            </View>
          ))}
          <StepMarker
            testID="Playing pattern"
            step={playingSlot}
            columns={SLOTS_PER_SIDE}
            rows={SLOTS_PER_SIDE}
          />
        </View>
        <PatternActions copied={copied} onCopy={onCopy} style={[styles.actions, layout.actions]} />
      </View>
    </Faceplate>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, padding: GAP.xs, gap: GAP.xs },
  row: { flex: 1, flexDirection: 'row' },
  actions: { gap: GAP.xs, padding: 2 },
});

const tabletStyles = StyleSheet.create({
  plate: { width: '26%' },
  slots: { flex: 1 },
  actions: { flexDirection: 'row' },
});

const uprightStyles = StyleSheet.create({
  plate: { height: '26%' },
  content: { flexDirection: 'row' },
  slots: { flex: 6 },
  actions: { flex: 1 },
});

const phoneStyles = StyleSheet.create({
  content: { flexDirection: 'row', gap: 0 },
  slots: { width: SLOTS_PER_SIDE * TOUCH_SIZE },
});
