import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE } from '../../constants/palette.js';
import AppText from './AppText.js';
import { housing } from './housing.js';
import Icon from './Icon.js';
import RoundButton from './RoundButton.js';

export default function HintCard({ text, onDismiss, style }) {
  return (
    <View style={[styles.card, style]}>
      <Icon name="lightbulb-on-outline" color={PALETTE.gold} />
      <AppText kind="muted" color={PALETTE.text} style={styles.text}>
        {text}
      </AppText>
      <RoundButton name="Dismiss hint" icon="close" tone="quiet" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...housing(PALETTE.card, PALETTE.gold),
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingLeft: 12,
    boxShadow: `0 4px 16px ${PALETTE.scrim}`,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
