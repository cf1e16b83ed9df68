import { StyleSheet } from 'react-native';
import { CORNER, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from './AppText.js';
import { BUTTON_TONES } from './buttonTones.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** A key with its icon over its label, for where a pill is too wide. */
export default function ToolKey({ label, icon, ...buttonProps }) {
  return (
    <Tappable {...buttonProps} style={[styles.key, BUTTON_TONES.plain.fill]}>
      <Icon name={icon} size={18} />
      <AppText kind="label" color={PALETTE.text}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minWidth: TOUCH_SIZE + 4,
    minHeight: TOUCH_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: CORNER.card - 2,
  },
});
