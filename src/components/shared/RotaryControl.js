import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from './AppText.js';
import RotaryDial from './RotaryDial.js';
import TouchArea from './TouchArea.js';
import { useVerticalDrag } from './useVerticalDrag.js';

const TRAVEL_POINTS = 200;

/**
 * A knob with its label and value. `control` is `{ name, label, range, format, init }`, and
 * `onChange(position, drag)` gets the same `drag` throughout one drag.
 */
export default function RotaryControl({
  size = TOUCH_SIZE,
  color = PALETTE.purpleText,
  labelColor,
  isTextBeside = false,
  style,
  children,
  ...dragProps
}) {
  const { control, position } = dragProps;
  const { grip, valueText, touchProps } = useVerticalDrag({ ...dragProps, travel: TRAVEL_POINTS });

  const dial = (
    <RotaryDial
      position={position}
      range={control.range}
      size={size}
      color={grip ? PALETTE.teal : color}
    >
      {children}
    </RotaryDial>
  );
  const label = control.label && (
    <AppText kind="label" color={grip === 'fine' ? PALETTE.gold : labelColor} numberOfLines={1}>
      {grip === 'fine' ? 'Fine' : control.label}
    </AppText>
  );
  const value = (
    <AppText kind="value" numberOfLines={1}>
      {valueText}
    </AppText>
  );

  if (isTextBeside) {
    return (
      <TouchArea {...touchProps} style={[styles.row, style]}>
        {dial}
        <View style={styles.textBeside}>
          {label}
          {value}
        </View>
      </TouchArea>
    );
  }

  // A finger covers what is below the knob, so the value stands above while it is held.
  const isValueAbove = grip !== null || !label;
  return (
    <TouchArea {...touchProps} style={[styles.column, style]}>
      {isValueAbove ? value : label}
      {dial}
      {isValueAbove ? label : value}
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'center', gap: 1 },
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
  textBeside: { flex: 1, gap: 2 },
});
