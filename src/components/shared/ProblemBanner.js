import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { CORNER, GAP, PALETTE, TOUCH_SIZE, withOpacity } from '../../constants/palette.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import PillButton from './PillButton.js';
import Tappable from './Tappable.js';

/** A problem that lasts, with a way to try again. A tap shows all of a message that is cut short. */
export default function ProblemBanner({ message, onRetry, style }) {
  return (
    <View style={[styles.banner, style]}>
      <Tappable
        name={message}
        aria-live="assertive"
        onPress={() => toast.error(message, { id: message })}
        style={styles.words}
      >
        <Icon name="alert-circle" color={PALETTE.danger} />
        <AppText
          kind="muted"
          role="alert"
          color={PALETTE.text}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.message}
        >
          {message}
        </AppText>
      </Tappable>
      <PillButton label="Retry" tone="danger" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    backgroundColor: withOpacity(PALETTE.danger, 0.25),
    borderRadius: CORNER.pill,
  },
  words: {
    flex: 1,
    height: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingHorizontal: 12,
  },
  message: { flex: 1 },
});
