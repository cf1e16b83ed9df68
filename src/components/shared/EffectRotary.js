import { memo } from 'react';
import { StyleSheet } from 'react-native';
import RotaryControl from './RotaryControl.js';

/** One of an effect's two knobs, which stands still while the other is turned. */
export default memo(function EffectRotary({ name, id, knob, isBypassed, onEdit, ...knobProps }) {
  return (
    <RotaryControl
      control={{ ...knob, name: `${name} ${id}` }}
      onChange={(position, drag) => onEdit((slot) => (slot.params[id] = position), drag)}
      style={[knobProps.isTextBeside ? styles.beside : styles.fill, isBypassed && styles.bypassed]}
      {...knobProps}
    />
  );
});

const styles = StyleSheet.create({
  beside: { width: 106 },
  fill: { flex: 1 },
  bypassed: { opacity: 0.75 },
});
