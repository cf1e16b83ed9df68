import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/palette.js';
import ChoiceSheet from './ChoiceSheet.js';
import PillButton from './PillButton.js';

/** A pill that shows the chosen option and opens the rest in a ChoiceSheet titled `name`. */
export default function ChoicePill({ name, options, value, onChange, style, ...pillProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = options.find((option) => option.value === value);
  return (
    <>
      <PillButton
        name={`${name}: ${label}`}
        label={label}
        endIcon="menu-down"
        onPress={() => setIsOpen(true)}
        style={[styles.pill, style]}
        {...pillProps}
      />
      {isOpen && (
        <ChoiceSheet
          title={name}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { paddingLeft: 12, paddingRight: GAP.xs, gap: 0 },
});
