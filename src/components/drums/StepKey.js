import { StyleSheet, View } from 'react-native';
import { PALETTE, withOpacity } from '../../constants/palette.js';
import { STEPS_PER_BEAT } from '../../constants/studio.js';

function capStyle(color, step, isOn) {
  if (isOn) return { backgroundColor: color, boxShadow: `0 0 8px ${withOpacity(color, 0.55)}` };
  const isOddBeat = Math.floor(step / STEPS_PER_BEAT) % 2 === 0;
  return { backgroundColor: withOpacity(color, isOddBeat ? 0.22 : 0.09) };
}

/** The picture of a drum step, shaded by its beat. `isSkipped` when it is past the step count. */
export default function StepKey({ color, step, isOn, isSkipped, ...viewProps }) {
  return (
    <View
      {...viewProps}
      style={[styles.cap, capStyle(color, step, isOn), isSkipped && styles.skipped]}
    >
      <View style={[styles.lamp, isOn && styles.lit]} />
    </View>
  );
}

const styles = StyleSheet.create({
  cap: {
    flex: 1,
    margin: 2,
    alignItems: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: withOpacity(PALETTE.text, 0.12),
  },
  skipped: { opacity: 0.2 },
  lamp: { top: '18%', width: '44%', height: 3, borderRadius: 2, backgroundColor: PALETTE.well },
  lit: { backgroundColor: PALETTE.text },
});
