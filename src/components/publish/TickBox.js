import { StyleSheet } from 'react-native';
import { GAP, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import Icon from '../shared/Icon.js';
import Tappable from '../shared/Tappable.js';

export default function TickBox({ label, isOn, onChange }) {
  return (
    <Tappable
      role="checkbox"
      name={label}
      isOn={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Icon
        name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={PALETTE.purpleText}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  label: { flex: 1 },
});
