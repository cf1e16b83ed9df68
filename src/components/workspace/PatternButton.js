import { StyleSheet } from 'react-native';
import { CORNER, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import Tappable from '../shared/Tappable.js';

export default function PatternButton({ index, onPress }) {
  return (
    <Tappable name={`Current pattern: ${index}`} onPress={onPress} style={styles.readout}>
      <AppText kind="label">Pattern</AppText>
      <AppText kind="value" style={styles.number}>
        {String(index).padStart(2, '0')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  readout: {
    width: 62,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: PALETTE.well,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: PALETTE.border,
  },
  number: { fontSize: 17 },
});
