import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CORNER, PALETTE, withOpacity } from '../../constants/palette.js';
import { STEPS_PER_BAR } from '../../constants/studio.js';
import { holdsSomething, soundingSteps } from '../../model/patternSlots.js';
import AppText from '../shared/AppText.js';
import { BUTTON_TONES } from '../shared/buttonTones.js';
import Tappable from '../shared/Tappable.js';
import { patternColor } from './patternColor.js';

const dotsOf = (steps, row) => steps.map((isOn, step) => (isOn ? `M ${step} ${row} h 0.7` : ''));

/** One of the 16 slots, with a thumbnail of its steps. `pattern` is null if it was never opened. */
export default function PatternSlotKey({ index, pattern, isEdited, onPress }) {
  const isFilled = holdsSomething(pattern);
  const rows = isFilled ? soundingSteps(pattern) : [];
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
          {isFilled && (
            <Svg
              width="100%"
              height="100%"
              viewBox={`0 -0.5 ${STEPS_PER_BAR} ${rows.length}`}
              preserveAspectRatio="none"
            >
              <Path
                d={rows.flatMap(dotsOf).join('')}
                stroke={isEdited ? PALETTE.text : color}
                strokeWidth={0.7}
              />
            </Svg>
          )}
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
