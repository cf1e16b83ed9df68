import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import { BUTTON_TONES } from '../shared/buttonTones.js';
import Icon from '../shared/Icon.js';
import Tappable from '../shared/Tappable.js';

const MOST_PLUGS_SHOWN = 6;

/** A program in the browser, with a plug for each cable. A card that `isTight` has no `facts`. */
export default function ProgramCard(props) {
  const { title, line, facts, plugColors = [], isUnreadable, isTight, ...buttonProps } = props;
  const { fill } = BUTTON_TONES[props.isOn ? 'selected' : 'plain'];
  const ink = props.isOn ? PALETTE.text : undefined;
  return (
    <Tappable
      {...buttonProps}
      accessibilityHint={line}
      style={[styles.card, fill, isTight && styles.tightCard]}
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
        color={ink}
        numberOfLines={isTight ? 4 : 3}
        maxFontSizeMultiplier={1.1}
        style={[styles.line, isTight && styles.tightLine]}
      >
        {line}
      </AppText>
      {!isTight && (
        <AppText kind="value" color={ink} numberOfLines={1}>
          {facts}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 3, paddingHorizontal: 12, paddingVertical: 10, borderRadius: CORNER.card },
  tightCard: { paddingHorizontal: GAP.sm, paddingVertical: GAP.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flex: 1 },
  plug: { width: 8, height: 8, borderRadius: 4, borderWidth: 2, backgroundColor: PALETTE.well },
  line: { flex: 1, lineHeight: 16 },
  tightLine: { fontSize: 12, lineHeight: 15 },
});
