import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, GAP, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from './AppText.js';
import { BUTTON_TONES } from './buttonTones.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** With `isOn` and a `role` of switch, radio or tab, it is purple while on. */
export default function PillButton({ label, icon, endIcon, tone, isBusy, style, ...props }) {
  const { fill, ink } = BUTTON_TONES[tone ?? (props.isOn ? 'selected' : 'plain')];
  return (
    <Tappable
      name={label}
      {...props}
      disabled={props.disabled || isBusy}
      style={[styles.pill, fill, style]}
    >
      {isBusy && <ActivityIndicator size="small" color={ink} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={ink} />}
      <AppText kind="strong" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {endIcon && <Icon name={endIcon} size={18} color={ink} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs,
  },
  label: { flexShrink: 1 },
});
