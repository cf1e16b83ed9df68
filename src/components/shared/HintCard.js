import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE } from '../../constants/palette.js';
import AppText from './AppText.js';
import { housing } from './housing.js';
import Icon from './Icon.js';
import RoundButton from './RoundButton.js';

/** Only its button takes touches, so whatever it lies over can still be played. */
export default function HintCard({ text, onDismiss, style }) {
  return (
    <View style={[styles.card, style]}>
      <View style={styles.words}>
        <Icon name="lightbulb-on-outline" color={PALETTE.gold} />
        <AppText kind="muted" color={PALETTE.text} style={styles.text}>
          {text}
        </AppText>
      </View>
      <RoundButton name="Dismiss hint" icon="close" tone="quiet" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...housing(PALETTE.card, PALETTE.gold),
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
    paddingLeft: 12,
    boxShadow: `0 4px 16px ${PALETTE.scrim}`,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
