import { StyleSheet, View } from 'react-native';
import { CORNER, PALETTE, TOUCH_SIZE, withOpacity } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import { BUTTON_TONES } from '../shared/buttonTones.js';
import Tappable from '../shared/Tappable.js';

/** The key under a step's knob. `setting` is 'off', 'on' or 'tie'. */
export default function StepSwitchKey({ name, number, setting, isDimmed, onPress }) {
  const isOff = setting === 'off';
  return (
    <Tappable name={`${name}: ${setting}`} onPress={onPress} style={styles.button}>
      <View style={[styles.key, keyStyles[setting], isDimmed && styles.dimmed]}>
        <View style={[styles.lamp, !isOff && styles.lit, setting === 'tie' && styles.reaching]} />
        <AppText kind="label" color={isOff && !isDimmed ? PALETTE.textMuted : PALETTE.text}>
          {isDimmed ? number : `${number} ${setting}`}
        </AppText>
      </View>
    </Tappable>
  );
}

const keyStyles = StyleSheet.create({
  off: BUTTON_TONES.plain.fill,
  on: { ...BUTTON_TONES.selected.fill, backgroundColor: withOpacity(PALETTE.purple, 0.7) },
  tie: { ...BUTTON_TONES.selected.fill, backgroundColor: withOpacity(PALETTE.purple, 0.2) },
});

const styles = StyleSheet.create({
  button: { height: TOUCH_SIZE, flexGrow: 0.2, flexShrink: 1 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: CORNER.card - 2,
  },
  dimmed: { opacity: 0.5 },
  lamp: {
    width: '40%',
    height: 4,
    borderRadius: 2,
    backgroundColor: PALETTE.well,
  },
  lit: { backgroundColor: PALETTE.text, boxShadow: `0 0 6px ${PALETTE.text}` },
  // A tie's lamp reaches back towards the note that it holds.
  reaching: {
    alignSelf: 'flex-start',
    width: '70%',
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
  },
});
