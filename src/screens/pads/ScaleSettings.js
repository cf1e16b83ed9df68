import { StyleSheet, View } from 'react-native';
import ChoicePill from '../../components/shared/ChoicePill.js';
import PillGroup from '../../components/shared/PillGroup.js';
import { useIsCompact } from '../../components/shared/windowShape.js';
import { CORNER, GAP } from '../../constants/palette.js';
import { SCALES } from '../../constants/scales.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { KEY_NAMES } from '../../utils/notes.js';

const KEY_OPTIONS = KEY_NAMES.map((label, value) => ({ value, label }));
const SCALE_OPTIONS = Object.entries(SCALES).map(([value, { name }]) => ({ value, label: name }));

export default function ScaleSettings() {
  const isCompact = useIsCompact();
  const edit = useProjectEdit();
  const key = useProjectValue((project) => project.pads.key);
  const scale = useProjectValue((project) => project.pads.scale);

  const keyChoice = {
    name: 'Key',
    options: KEY_OPTIONS,
    value: key,
    onChange: (chosen) => edit((project) => (project.pads.key = chosen)),
  };
  return (
    <View style={isCompact ? styles.row : styles.column}>
      {isCompact && <ChoicePill {...keyChoice} label={`Key: ${KEY_NAMES[key]}`} />}
      <ChoicePill
        name="Scale"
        label={`Scale: ${SCALES[scale].name}`}
        options={SCALE_OPTIONS}
        value={scale}
        onChange={(chosen) => edit((project) => (project.pads.scale = chosen))}
        style={isCompact && styles.fill}
      />
      {!isCompact && <PillGroup {...keyChoice} style={styles.keys} pillStyle={styles.key} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP.xs },
  column: { gap: GAP.sm },
  fill: { flex: 1 },
  keys: { gap: 2 },
  key: { flex: 1, minWidth: 0, paddingHorizontal: 0, borderRadius: CORNER.card },
});
