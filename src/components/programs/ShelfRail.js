import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import Tappable from '../shared/Tappable.js';

/** The browser's shelves, one under another. `options` are `{ value, label, count }`. */
export default function ShelfRail({ name, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={name} style={styles.rail}>
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          name={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.shelf, option.value === value && styles.chosen]}
        >
          <AppText kind="strong">{option.label}</AppText>
          <AppText kind="value" color={option.value === value ? PALETTE.text : undefined}>
            {option.count}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 196, gap: GAP.xs },
  shelf: {
    height: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.pill,
  },
  chosen: { backgroundColor: PALETTE.purple },
});
