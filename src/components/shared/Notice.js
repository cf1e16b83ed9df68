import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, PALETTE, withOpacity } from '../../constants/palette.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import PillButton from './PillButton.js';

/** A state that lasts, inside a sheet: a failure unless told otherwise. `children` are its buttons. */
export default function Notice({
  icon = 'alert-circle',
  color = PALETTE.danger,
  title,
  message,
  onRetry,
  children,
}) {
  return (
    <View style={[styles.notice, { backgroundColor: withOpacity(color, 0.14) }]}>
      <Icon name={icon} size={24} color={color} />
      <View accessible role="alert" aria-live="polite" style={styles.words}>
        {title && <AppText kind="strong">{title}</AppText>}
        <AppText kind="muted" color={PALETTE.text}>
          {message}
        </AppText>
      </View>
      {onRetry && <PillButton label="Retry" onPress={onRetry} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    padding: GAP.sm,
    borderRadius: CORNER.card,
  },
  words: { flex: 1 },
});
