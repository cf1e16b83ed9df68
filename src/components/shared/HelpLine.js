import { StyleSheet } from 'react-native';
import AppText from './AppText.js';

/** A line of guidance at the right end of a row of controls. */
export default function HelpLine({ text, style }) {
  return (
    <AppText
      kind="muted"
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      style={[styles.line, style]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: 'right' },
});
