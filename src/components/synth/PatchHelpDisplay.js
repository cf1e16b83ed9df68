import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import { housing } from '../shared/housing.js';

/** The patch panel's help line. Its words come from model/panel/patchHelp.js. */
export default function PatchHelpDisplay({ title, summary, detail, isWarning }) {
  const line = { kind: 'label', numberOfLines: 1, adjustsFontSizeToFit: true };
  return (
    <View style={[styles.display, isWarning && styles.warning]}>
      <AppText {...line} color={PALETTE.text} style={styles.text}>
        <AppText kind="label" color={PALETTE.teal} style={[styles.text, styles.title]}>
          {title}
        </AppText>
        {` · ${summary}`}
      </AppText>
      <AppText {...line} color={isWarning ? PALETTE.gold : PALETTE.textMuted} style={styles.text}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    ...housing(PALETTE.well),
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: GAP.sm,
  },
  warning: { borderColor: PALETTE.gold },
  text: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '400',
    letterSpacing: 0,
    textTransform: 'none',
  },
  title: { fontWeight: '700' },
});
