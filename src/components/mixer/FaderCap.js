import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FADES, PALETTE } from '../../constants/palette.js';

// Where the light changes on a cap that is hollowed for a fingertip.
const FADE_STOPS = [0, 0.16, 0.84, 1];

export default memo(function FaderCap({ width, height, lineColor }) {
  return (
    <LinearGradient
      colors={FADES.faderCap}
      locations={FADE_STOPS}
      style={[styles.cap, { width, height }]}
    >
      <View style={[styles.line, { backgroundColor: lineColor }]} />
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  cap: {
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: PALETTE.borderStrong,
    boxShadow: `0 4px 8px ${PALETTE.scrim}`,
  },
  line: { height: 2, marginHorizontal: 3, borderRadius: 1 },
});
