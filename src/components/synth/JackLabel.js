import { StyleSheet, View } from 'react-native';
import { JACKS } from '../../constants/jacks.js';
import { PALETTE } from '../../constants/palette.js';
import { isInput } from '../../model/cables.js';
import { JACK_LABEL_HEIGHT } from '../../model/panel/jackLayout.js';
import AppText from '../shared/AppText.js';
import AlertBadge from './AlertBadge.js';
import { spokenButton } from '../shared/spokenButton.js';

const WIDEST_LABEL = 64;

/**
 * What is printed around a socket, on a dark ground so that it can be read over a cable. It is also
 * the jack that a screen reader finds, and `help` is what explainJack says of it.
 */
export default function JackLabel({ layout, jackId, light, isProbed, onActivate, ...help }) {
  const { x, y, width } = layout.jacks[jackId];
  const top = y - layout.socketRadius - JACK_LABEL_HEIGHT;
  const height = JACK_LABEL_HEIGHT + 2 * layout.socketRadius;
  const overhang = { marginHorizontal: (width - WIDEST_LABEL) / 2 };
  const socketCorner = { top: JACK_LABEL_HEIGHT, right: width / 2 - layout.socketRadius };
  const ink = isInput(jackId) || isProbed ? PALETTE.text : PALETTE.teal;

  return (
    <View
      {...spokenButton(help.title, () => onActivate(jackId))}
      aria-valuetext={help.detail}
      accessibilityHint={help.summary}
      style={[styles.place, { left: x - width / 2, top, width, height }]}
    >
      <AppText
        kind="label"
        color={ink}
        numberOfLines={1}
        style={[styles.label, overhang, isProbed && styles.probed]}
      >
        {JACKS[jackId].label}
      </AppText>
      {light && <View style={[styles.light, socketCorner]}>{light}</View>}
      {help.isWarning && <AlertBadge style={[styles.badge, socketCorner]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', alignItems: 'center' },
  label: {
    maxWidth: WIDEST_LABEL,
    paddingHorizontal: 2,
    borderRadius: 4,
    backgroundColor: PALETTE.printGround,
    lineHeight: 12,
    fontWeight: '500',
    letterSpacing: 0,
    textTransform: 'none',
  },
  probed: { backgroundColor: PALETTE.purple },
  light: {
    position: 'absolute',
    marginTop: -2,
    marginRight: -4,
    padding: 1.5,
    borderRadius: 6,
    backgroundColor: PALETTE.well,
  },
  badge: { marginTop: -1, marginRight: -6 },
});
