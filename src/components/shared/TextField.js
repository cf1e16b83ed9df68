import { StyleSheet, TextInput, View } from 'react-native';
import { GAP, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from './AppText.js';
import { housing } from './housing.js';

/** A labelled field. Its error stands above it, where the on-screen keyboard cannot cover it. */
export default function TextField({ label, error, style, ...inputProps }) {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.caption}>
        <AppText kind="label">{label}</AppText>
        {error && (
          <AppText kind="muted" role="alert" color={PALETTE.danger} style={styles.error}>
            {error}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        disableFullscreenUI
        keyboardAppearance="dark"
        placeholderTextColor={PALETTE.textMuted}
        selectionColor={PALETTE.purpleText}
        style={[styles.input, error && styles.refused]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: GAP.xs },
  caption: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  error: { flexShrink: 1 },
  input: {
    ...housing(PALETTE.well, PALETTE.borderStrong),
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: GAP.sm,
    color: PALETTE.text,
    fontSize: 16,
  },
  refused: { borderColor: PALETTE.danger },
});
