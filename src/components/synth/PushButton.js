import { StyleSheet, View } from 'react-native';
import { PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import { housing } from '../shared/housing.js';
import TouchArea from '../shared/TouchArea.js';
import { spokenButton } from '../shared/spokenButton.js';

/** The synth's momentary button, which is down for as long as a finger is on it. */
export default function PushButton({ isDown, onPress, onRelease, onStrike }) {
  return (
    <TouchArea
      {...spokenButton('Trigger button', onStrike)}
      onFingerDown={onPress}
      onFingerUp={onRelease}
      style={styles.housing}
    >
      <AppText kind="label" numberOfLines={1} style={styles.print}>
        Button
      </AppText>
      <View style={[styles.cap, isDown && styles.litCap]} />
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  housing: { ...housing(), minWidth: 52, height: TOUCH_SIZE, alignItems: 'center' },
  print: { fontSize: 9, lineHeight: 17 },
  cap: {
    width: 36,
    height: 20,
    borderRadius: 5,
    backgroundColor: PALETTE.borderStrong,
    borderWidth: 2,
    borderColor: PALETTE.shadow,
  },
  litCap: { backgroundColor: PALETTE.teal, boxShadow: `0 0 10px ${PALETTE.teal}` },
});
