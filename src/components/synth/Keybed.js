import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../constants/palette.js';
import { keyAt } from '../../model/panel/keyLayout.js';
import TouchArea from '../shared/TouchArea.js';
import { useMeasuredSize } from '../shared/useMeasuredSize.js';
import PianoKey from './PianoKey.js';

/**
 * Keys from layOutKeys, moved by `semitones`. `onPress(finger, note)` comes again for each key that
 * a finger slides onto, and `onRelease(finger)` once.
 */
export default function Keybed({ keys, semitones, heldNotes, onPress, onRelease, onStrike }) {
  const [size, handleLayout] = useMeasuredSize();
  const [keyOfFinger] = useState(() => new WeakMap());

  // Keys are compared rather than notes, so a finger keeps its note through an octave shift.
  function handleFinger(finger) {
    if (!size) return;
    const key = keyAt(keys, finger.x / size.width, finger.y / size.height);
    if (keyOfFinger.get(finger) === key) return;
    keyOfFinger.set(finger, key);
    onPress(finger, key.note + semitones);
  }

  return (
    <TouchArea
      testID="keys"
      onLayout={handleLayout}
      onFingerDown={handleFinger}
      onFingerMove={handleFinger}
      onFingerUp={onRelease}
      style={styles.keybed}
    >
      {keys.map((key) => (
        <PianoKey
          key={key.note}
          place={key}
          note={key.note + semitones}
          isHeld={heldNotes.includes(key.note + semitones)}
          isNamed={key.note % 12 === 0 || keys.length === 1}
          onStrike={onStrike}
        />
      ))}
      <View style={styles.felt} />
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  keybed: { flex: 1 },
  felt: {
    zIndex: 2,
    height: 3,
    marginHorizontal: 1,
    backgroundColor: PALETTE.purple,
    boxShadow: `0 2px 4px ${PALETTE.scrim}`,
  },
});
