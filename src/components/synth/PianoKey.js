import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FADES, GAP, PALETTE, withOpacity } from '../../constants/palette.js';
import { BLACK_KEY_LENGTH } from '../../model/panel/keyLayout.js';
import { noteName } from '../../utils/notes.js';
import AppText from '../shared/AppText.js';
import { fading } from '../shared/fading.js';
import { spokenButton } from '../shared/spokenButton.js';

const percent = (share) => `${share * 100}%`;

function topOf(isBlack, isHeld) {
  if (isBlack) return [styles.blackTop, isHeld && styles.heldBlackTop];
  return [styles.whiteTop, isHeld && styles.heldWhiteTop];
}

/** The picture of a key, at its `place` from layOutKeys. A screen reader can `onStrike(note)` it. */
export default memo(function PianoKey({ place, note, isHeld, isNamed, onStrike }) {
  const { isBlack, left, width } = place;
  return (
    <View
      {...spokenButton(`Key ${noteName(note).replace('#', ' sharp ')}`, () => onStrike(note))}
      style={[
        isBlack ? styles.black : styles.white,
        { left: percent(left), width: percent(width) },
      ]}
    >
      <View style={[styles.top, topOf(isBlack, isHeld)]}>
        {isNamed && (
          <AppText kind="label" color={PALETTE.borderStrong}>
            {noteName(note)}
          </AppText>
        )}
      </View>
    </View>
  );
});

const roundedFront = { borderBottomLeftRadius: 5, borderBottomRightRadius: 5 };

const styles = StyleSheet.create({
  white: {
    ...roundedFront,
    position: 'absolute',
    height: '100%',
    backgroundColor: PALETTE.textMuted,
    borderColor: PALETTE.well,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  black: {
    ...roundedFront,
    position: 'absolute',
    zIndex: 1,
    height: percent(BLACK_KEY_LENGTH),
    backgroundColor: PALETTE.well,
    boxShadow: `1px 3px 4px ${withOpacity(PALETTE.shadow, 0.45)}`,
  },
  top: {
    ...roundedFront,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: GAP.xs,
  },
  whiteTop: { ...fading(FADES.whiteKey), marginBottom: GAP.xs },
  blackTop: { ...fading(FADES.blackKey), marginHorizontal: 3, marginBottom: GAP.sm },
  heldWhiteTop: { ...fading(FADES.heldWhiteKey), marginBottom: 1 },
  heldBlackTop: { ...fading(FADES.heldBlackKey), marginBottom: 1 },
});
