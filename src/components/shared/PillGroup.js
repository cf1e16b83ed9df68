import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/palette.js';
import PillButton from './PillButton.js';

/** One choice among a few, all in view. `options` are `{ value, label }`. */
export default function PillGroup({ name, options, value, onChange, style, pillStyle }) {
  return (
    <View role="radiogroup" aria-label={name} style={[styles.group, style]}>
      {options.map((option) => (
        <PillButton
          key={option.value}
          role="radio"
          label={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value)}
          style={pillStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: GAP.xs },
});
