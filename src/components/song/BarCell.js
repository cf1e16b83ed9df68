import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTE, withOpacity } from '../../constants/palette.js';
import { SONG_BARS } from '../../constants/studio.js';
import AppText from '../shared/AppText.js';
import Icon from '../shared/Icon.js';
import { spokenButton } from '../shared/spokenButton.js';
import { patternColor } from './patternColor.js';

const BARS_PER_PHRASE = 4;
const MARGIN = 1.5;

function describeBar(bar, patternIndex) {
  if (bar > SONG_BARS) return 'past the song limit';
  return patternIndex === null ? 'empty' : `pattern ${patternIndex}`;
}

function groundOf(bar, patternIndex) {
  if (bar > SONG_BARS) return styles.pastLimit;
  if (patternIndex !== null) {
    const color = patternColor(patternIndex);
    return { backgroundColor: withOpacity(color, 0.3), borderColor: withOpacity(color, 0.7) };
  }
  return Math.ceil(bar / BARS_PER_PHRASE) % 2 === 1 ? styles.oddPhrase : styles.evenPhrase;
}

/** One bar. Its row takes the fingers, so `onActivate` is for a screen reader. */
export default memo(function BarCell({ bar, patternIndex, width, onActivate }) {
  const ink = patternIndex === null ? PALETTE.textMuted : PALETTE.text;
  return (
    <View
      {...spokenButton(`Bar ${bar}: ${describeBar(bar, patternIndex)}`, () => onActivate(bar))}
      style={[styles.cell, { width: width - 2 * MARGIN }, groundOf(bar, patternIndex)]}
    >
      <AppText kind="value" color={ink} style={styles.barNumber}>
        {bar}
      </AppText>
      {patternIndex !== null && (
        <AppText kind="strong" color={ink} style={styles.patternNumber}>
          {patternIndex}
        </AppText>
      )}
      {bar > SONG_BARS && <Icon name="cancel" size={16} color={ink} />}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    marginHorizontal: MARGIN,
    marginVertical: 2 * MARGIN,
    paddingTop: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  oddPhrase: { backgroundColor: withOpacity(PALETTE.text, 0.085) },
  evenPhrase: { backgroundColor: withOpacity(PALETTE.text, 0.04) },
  pastLimit: { borderStyle: 'dashed', borderColor: PALETTE.borderStrong },
  barNumber: { position: 'absolute', top: 1, left: 3, fontSize: 10 },
  patternNumber: { fontSize: 17 },
});
