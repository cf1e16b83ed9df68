import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EFFECTS } from '../../constants/effects.js';
import { GAP } from '../../constants/palette.js';
import { chooseEffect } from '../../model/effectSlot.js';
import ChoicePill from './ChoicePill.js';
import EffectRotary from './EffectRotary.js';
import PillButton from './PillButton.js';

const TYPE_OPTIONS = Object.entries(EFFECTS).map(([value, { name }]) => ({ value, label: name }));

const Selector = memo(function Selector({ name, type, isBypassed, onEdit }) {
  return (
    <ChoicePill
      name={name}
      options={TYPE_OPTIONS}
      value={type}
      tone={isBypassed ? 'plain' : 'selected'}
      onChange={(chosen) => onEdit((slot) => chooseEffect(slot, chosen))}
      style={styles.selector}
    />
  );
});

const Bypass = memo(function Bypass({ name, isBypassed, onEdit }) {
  return (
    <PillButton
      role="switch"
      name={`Bypass ${name.toLowerCase()}`}
      label="Bypass"
      isOn={isBypassed}
      onPress={() => onEdit((slot) => (slot.bypass = !slot.bypass))}
    />
  );
});

/**
 * An effect slot's selector, two knobs and bypass: in a row, or with the selector over the bypass
 * if it `isStacked`. Without a `knobSize` the knobs fit a toolbar. `name` is such as "Insert
 * effect". `onEdit((slot) => { … }, drag)` changes a draft of the slot, and should stay the same
 * between renders.
 */
export default function EffectControls({ name, slot, onEdit, isStacked, knobSize, style }) {
  const effect = { name, isBypassed: slot.bypass, onEdit };
  return (
    <View role="toolbar" aria-label={name} style={[styles.row, style]}>
      <View style={styles.stack}>
        <Selector {...effect} type={slot.type} />
        {isStacked && <Bypass {...effect} />}
      </View>
      {Object.entries(EFFECTS[slot.type].knobs).map(([id, knob]) => (
        <EffectRotary
          key={`${slot.type} ${id}`}
          {...effect}
          id={id}
          knob={knob}
          position={slot.params[id]}
          size={knobSize}
          isTextBeside={knobSize === undefined}
        />
      ))}
      {!isStacked && <Bypass {...effect} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  stack: { gap: GAP.xs },
  selector: { width: 164 },
});
