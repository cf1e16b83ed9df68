import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { FADES, PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import Tappable from '../shared/Tappable.js';

const DRAWN_SIZE = 54;

/** A two-way switch that takes the place of a knob of that `size`, with the same label and value. */
export default function SlideSwitch({ label, valueText, size, style, ...switchProps }) {
  return (
    <Tappable role="switch" {...switchProps} style={[styles.column, style]}>
      <AppText kind="label" numberOfLines={1}>
        {label}
      </AppText>
      <View style={[styles.mount, { height: size, transform: [{ scale: size / DRAWN_SIZE }] }]}>
        <View style={[styles.slot, switchProps.isOn && styles.slotOn]}>
          <LinearGradient colors={FADES.switchCap} style={styles.cap}>
            <View style={styles.grooves} />
          </LinearGradient>
        </View>
      </View>
      <AppText kind="value">{valueText}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'center', gap: 1 },
  mount: { justifyContent: 'center' },
  slot: {
    width: 26,
    height: 42,
    padding: 2,
    justifyContent: 'flex-end',
    backgroundColor: PALETTE.shadow,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: PALETTE.borderStrong,
  },
  slotOn: {
    justifyContent: 'flex-start',
    backgroundColor: PALETTE.purple,
    borderColor: PALETTE.purpleText,
  },
  cap: { height: 19, borderRadius: 4, alignItems: 'center', justifyContent: 'center' },
  grooves: {
    width: 12,
    height: 5,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: PALETTE.borderStrong,
  },
});
