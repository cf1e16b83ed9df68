import { StyleSheet } from 'react-native';
import { PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import { housing } from '../shared/housing.js';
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
    ...housing(PALETTE.well),
    width: 62,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  number: { fontSize: 17 },
});
