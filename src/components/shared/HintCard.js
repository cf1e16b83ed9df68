import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, PALETTE } from '../../constants/palette.js';
import AppText from './AppText.js';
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingLeft: 12,
    backgroundColor: PALETTE.card,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: PALETTE.gold,
    boxShadow: `0 4px 16px ${PALETTE.scrim}`,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
