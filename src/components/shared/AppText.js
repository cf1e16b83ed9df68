import { Platform, StyleSheet, Text } from 'react-native';
import { PALETTE } from '../../constants/palette.js';

export const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

// Prose follows the system's text size. Print on a panel has little room to grow.
const LARGEST_SCALE = { body: 1.8, muted: 1.8, title: 1.3, strong: 1.2 };
const LARGEST_PANEL_SCALE = 1.1;

/** `kind` is one of the styles below. */
export default function AppText({ kind = 'body', color, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_SCALE[kind] ?? LARGEST_PANEL_SCALE}
      style={[styles.unpadded, styles[kind], color && { color }, style]}
      {...textProps}
    />
  );
}

const capitals = { fontWeight: '700', textTransform: 'uppercase' };

const styles = StyleSheet.create({
  // Android's padding makes each line taller, and a phone's panels have no room for that.
  unpadded: { includeFontPadding: false },
  title: { color: PALETTE.gold, fontSize: 20, fontWeight: '700' },
  heading: { ...capitals, color: PALETTE.gold, fontSize: 11, letterSpacing: 1 },
  strong: { color: PALETTE.text, fontSize: 14, fontWeight: '700' },
  body: { color: PALETTE.text, fontSize: 15 },
  muted: { color: PALETTE.textMuted, fontSize: 13 },
  label: { ...capitals, color: PALETTE.textMuted, fontSize: 10, letterSpacing: 0.3 },
  value: { color: PALETTE.teal, fontFamily: MONOSPACE, fontSize: 11 },
});
