import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE, withOpacity } from '../../constants/palette.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import PillButton from './PillButton.js';
import { useSafePadding } from './useSafePadding.js';

/** A problem that lasts, across the top of the screen, with a way to try again. */
export default function ProblemBanner({ message, onRetry }) {
  const { paddingLeft, paddingRight } = useSafePadding(GAP.md);
  return (
    <View style={[styles.banner, { paddingLeft, paddingRight }]}>
      <Icon name="alert-circle" color={PALETTE.danger} />
      <AppText role="alert" aria-live="assertive" style={styles.message}>
        {message}
      </AppText>
      <PillButton label="Retry" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingVertical: 2,
    backgroundColor: withOpacity(PALETTE.danger, 0.25),
  },
  message: { flex: 1 },
});
