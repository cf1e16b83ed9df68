import { StyleSheet, View } from 'react-native';
import { EFFECTS } from '../../constants/effects.js';
import { GAP } from '../../constants/palette.js';
import { chooseEffect } from '../../model/effectSlot.js';
import ChoicePill from './ChoicePill.js';
import PillButton from './PillButton.js';
import RotaryControl from './RotaryControl.js';

const TYPE_OPTIONS = Object.entries(EFFECTS).map(([value, { name }]) => ({ value, label: name }));

/**
 * An effect slot's selector, two knobs and bypass: in a row, or with the selector over the bypass
 * if it `isStacked`. `name` is such as "Insert effect", and `onEdit((slot) => { … }, drag)` changes
 * a draft of the slot.
 */
export default function EffectControls({ name, slot, onEdit, isStacked, knobSize, style }) {
  const setKnob = (id, position, drag) => onEdit((draft) => (draft.params[id] = position), drag);

  const selector = (
    <ChoicePill
      name={name}
      options={TYPE_OPTIONS}
      value={slot.type}
      tone={slot.bypass ? 'plain' : 'selected'}
      onChange={(type) => onEdit((draft) => chooseEffect(draft, type))}
      style={styles.selector}
    />
  );
  const bypass = (
    <PillButton
      role="switch"
      name={`Bypass ${name.toLowerCase()}`}
      label="Bypass"
      isOn={slot.bypass}
      onPress={() => onEdit((draft) => (draft.bypass = !draft.bypass))}
    />
  );

  return (
    <View style={[styles.row, style]}>
      <View style={styles.stack}>
        {selector}
        {isStacked && bypass}
      </View>
      {Object.entries(EFFECTS[slot.type].knobs).map(([id, knob]) => (
        <RotaryControl
          key={`${slot.type} ${id}`}
          control={{ ...knob, name: `${name} ${id}` }}
          position={slot.params[id]}
          onChange={(position, drag) => setKnob(id, position, drag)}
          size={knobSize}
          isTextBeside={!isStacked}
          style={[isStacked ? styles.stackedKnob : styles.knob, slot.bypass && styles.bypassed]}
        />
      ))}
      {!isStacked && bypass}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  stack: { gap: GAP.xs },
  selector: { width: 164 },
  knob: { width: 106 },
  stackedKnob: { flex: 1 },
  bypassed: { opacity: 0.6 },
});
