import { StyleSheet, View } from 'react-native';
import { JACKS } from '../../constants/jacks.js';
import { PALETTE } from '../../constants/palette.js';
import { isInput } from '../../model/cables.js';
import { JACK_LABEL_HEIGHT } from '../../model/panel/jackLayout.js';
import AppText from '../shared/AppText.js';
import AlertBadge from './AlertBadge.js';
import { spokenButton } from '../shared/spokenButton.js';

/**
 * What is printed around a socket, on a dark ground so that it can be read over a cable. It is also
 * the jack that a screen reader finds, and `help` is what explainJack says of it.
 */
export default function JackLabel({ layout, jackId, light, isProbed, onActivate, ...help }) {
  const { x, y, width } = layout.jacks[jackId];
  const socketSize = 2 * layout.socketRadius;
  const top = y - layout.socketRadius - JACK_LABEL_HEIGHT;
  const ink = isInput(jackId) || isProbed ? PALETTE.text : PALETTE.teal;

  return (
    <View
      {...spokenButton(help.title, () => onActivate(jackId))}
      aria-valuetext={help.detail}
      accessibilityHint={help.summary}
      style={[styles.place, { left: x - width / 2, top, width }]}
    >
      <View style={styles.line}>
        <View style={[styles.ground, isProbed && styles.probed]}>
          <AppText kind="label" color={ink} numberOfLines={1} style={styles.label}>
            {JACKS[jackId].label}
          </AppText>
        </View>
      </View>
      <View style={{ width: socketSize, height: socketSize }}>
        {light && <View style={styles.light}>{light}</View>}
        {help.isWarning && <AlertBadge style={styles.badge} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', alignItems: 'center' },
  line: { width: 64, height: JACK_LABEL_HEIGHT, alignItems: 'center' },
  ground: { paddingHorizontal: 2, borderRadius: 4, backgroundColor: PALETTE.printGround },
  probed: { backgroundColor: PALETTE.purple },
  label: { lineHeight: 12, fontWeight: '500', letterSpacing: 0, textTransform: 'none' },
  light: {
    position: 'absolute',
    top: -2,
    right: -4,
    padding: 1.5,
    borderRadius: 6,
    backgroundColor: PALETTE.well,
  },
  badge: { top: -1, right: -6 },
});
