import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GAP, PALETTE } from '../../constants/palette.js';
import { formatCount } from '../../utils/units.js';
import AppText from '../shared/AppText.js';
import { housing } from '../shared/housing.js';
import Tappable from '../shared/Tappable.js';
import PatternPicture from './PatternPicture.js';

/** One way to start a project, from `listStarters`. */
export default function StarterCard({ starter, isBusy, disabled, onPress }) {
  const { title, genre, tempo, bars, description, pattern } = starter;
  const length = bars > 0 ? formatCount(bars, 'bar') : 'Empty';
  return (
    <Tappable
      name={title}
      accessibilityHint={`${genre}, ${tempo} BPM, ${length}. ${description}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, isBusy && styles.chosen]}
    >
      <View>
        <PatternPicture pattern={pattern} />
        {isBusy && (
          <View style={[StyleSheet.absoluteFill, styles.progress]}>
            <ActivityIndicator color={PALETTE.teal} />
            <AppText kind="strong" aria-live="polite">
              Creating…
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText kind="heading">{genre}</AppText>
          <AppText kind="value">{tempo} BPM</AppText>
        </View>
        <View style={styles.line}>
          <AppText kind="strong" style={styles.title}>
            {title}
          </AppText>
          <AppText kind="value">{length}</AppText>
        </View>
        <AppText kind="muted">{description}</AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...housing(PALETTE.card, PALETTE.borderStrong),
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 190,
    overflow: 'hidden',
  },
  chosen: { borderColor: PALETTE.purpleText },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
    backgroundColor: PALETTE.scrim,
  },
  words: { padding: 10, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { fontSize: 17 },
});
