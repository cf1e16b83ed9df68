import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../constants/palette.js';
import { BUTTON_TONES } from './buttonTones.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** A button with only an icon. `name` is what a screen reader calls it. */
export default function RoundButton({ icon, iconColor, tone, style, ...props }) {
  const { fill, ink } = BUTTON_TONES[tone ?? (props.isOn ? 'selected' : 'plain')];
  return (
    <Tappable {...props} style={[styles.button, fill, style]}>
      <Icon name={icon} size={22} color={iconColor ?? ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
