import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import Icon from '../shared/Icon.js';
import Tappable from '../shared/Tappable.js';
import StepKey from './StepKey.js';

/** The greyed steps of a part with nothing to play, as one button under its `message`. */
export default function SilentLane({ steps, message, icon, iconColor, ...buttonProps }) {
  return (
    <Tappable {...buttonProps} style={styles.lane}>
      <View style={styles.keys}>
        {steps.map((isOn, step) => (
          <StepKey key={step} color={PALETTE.textMuted} step={step} isOn={isOn} />
        ))}
      </View>
      <View style={styles.badge}>
        <Icon name={icon} size={16} color={iconColor} />
        <AppText kind="strong" style={styles.message}>
          {message}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  lane: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  keys: { position: 'absolute', inset: 0, flexDirection: 'row', opacity: 0.45 },
  badge: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: GAP.sm,
    paddingRight: 12,
    backgroundColor: PALETTE.page,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: PALETTE.borderStrong,
  },
  message: { fontSize: 13 },
});
