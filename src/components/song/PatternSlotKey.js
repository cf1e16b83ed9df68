import { StyleSheet, View } from 'react-native';
import { CORNER, PALETTE, withOpacity } from '../../constants/palette.js';
import { STEPS_PER_BAR } from '../../constants/studio.js';
import { holdsSomething, soundingSteps } from '../../model/patternSlots.js';
import AppText from '../shared/AppText.js';
import { BUTTON_TONES } from '../shared/buttonTones.js';
import Tappable from '../shared/Tappable.js';
import DashGrid from './DashGrid.js';
import { patternColor } from './patternColor.js';

function Thumbnail({ pattern, color }) {
  const rows = soundingSteps(pattern);
  const cells = rows.flatMap((steps, row) =>
    steps.flatMap((isOn, column) => (isOn ? [{ column, row, color }] : []))
  );
  return (
    <DashGrid
      columns={STEPS_PER_BAR}
      rows={rows.length}
      cells={cells}
      length={0.7}
      thickness={0.7}
    />
  );
}

/** One of the 16 slots, with a thumbnail of its steps. `pattern` is null if it was never opened. */
export default function PatternSlotKey({ index, pattern, isEdited, onPress }) {
  const isFilled = holdsSomething(pattern);
  const color = patternColor(index);
  const ground = isFilled ? BUTTON_TONES.plain.fill : styles.empty;
  return (
    <Tappable
      role="radio"
      name={isFilled ? `Pattern ${index}` : `Pattern ${index}, empty`}
      isOn={isEdited}
      onPress={onPress}
      style={styles.slot}
    >
      <View style={[styles.key, isEdited ? BUTTON_TONES.selected.fill : ground]}>
        <AppText kind="strong" color={isFilled || isEdited ? PALETTE.text : PALETTE.textMuted}>
          {index}
        </AppText>
        <View style={styles.thumbnail}>
          {isFilled && <Thumbnail pattern={pattern} color={isEdited ? PALETTE.text : color} />}
        </View>
        <View style={[styles.band, { backgroundColor: withOpacity(color, isFilled ? 1 : 0.2) }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, padding: 2 },
  key: {
    flex: 1,
    gap: 2,
    justifyContent: 'space-between',
    padding: 5,
    paddingTop: 2,
    borderRadius: CORNER.card - 2,
  },
  empty: { backgroundColor: PALETTE.well, borderWidth: 1, borderColor: PALETTE.border },
  thumbnail: { flex: 1, maxHeight: 36, pointerEvents: 'none' },
  band: { height: 2, borderRadius: 1 },
});
