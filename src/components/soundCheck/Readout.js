import isNil from 'lodash/isNil.js';
import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import { housing } from '../shared/housing.js';

/** One measured figure under its label, or a dash while there is no value. */
export default function Readout({ label, value, format, isAlarming }) {
  const text = isNil(value) ? null : format(value);
  return (
    <View accessible aria-label={`${label}: ${text ?? 'not measured'}`} style={styles.window}>
      <AppText kind="label">{label}</AppText>
      <AppText kind="value" color={isAlarming && PALETTE.danger} style={styles.figure}>
        {text ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    ...housing(PALETTE.well),
    flexGrow: 1,
    flexBasis: 110,
    alignItems: 'center',
    gap: GAP.xs,
    paddingVertical: 12,
  },
  figure: { fontSize: 19 },
});
