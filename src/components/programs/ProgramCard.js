import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import { BUTTON_TONES } from '../shared/buttonTones.js';
import Icon from '../shared/Icon.js';
import Tappable from '../shared/Tappable.js';

const MOST_PLUGS_SHOWN = 6;

/** A program in the browser, with a plug in the colour of each of its cables. */
export default function ProgramCard(props) {
  const { title, line, plugColors = [], isUnreadable, isOn, style, ...buttonProps } = props;
  const { fill } = BUTTON_TONES[isOn ? 'selected' : 'plain'];
  return (
    <Tappable
      {...buttonProps}
      isOn={isOn}
      accessibilityHint={line}
      style={[styles.card, fill, style]}
    >
      <View style={styles.heading}>
        <AppText kind="strong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {plugColors.slice(0, MOST_PLUGS_SHOWN).map((color, index) => (
          <View key={index} style={[styles.plug, { borderColor: color }]} />
        ))}
        {isUnreadable && <Icon name="alert-circle" size={18} color={PALETTE.danger} />}
      </View>
      <AppText
        kind="muted"
        color={isOn ? PALETTE.text : undefined}
        numberOfLines={5}
        maxFontSizeMultiplier={1.1}
        style={styles.line}
      >
        {line}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.xs, borderRadius: CORNER.card, overflow: 'hidden' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flex: 1 },
  plug: { width: 8, height: 8, borderRadius: 4, borderWidth: 2, backgroundColor: PALETTE.well },
  line: { fontSize: 12, lineHeight: 15 },
});
