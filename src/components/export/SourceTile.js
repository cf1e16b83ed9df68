import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import { BUTTON_TONES } from '../shared/buttonTones.js';
import Icon from '../shared/Icon.js';
import Tappable from '../shared/Tappable.js';

/** One way to make an export. Its caption is outside the button, to stay readable while that is off. */
export default function SourceTile({ label, icon, color = PALETTE.teal, caption, ...buttonProps }) {
  return (
    <View style={styles.tile}>
      <Tappable name={label} style={[styles.button, BUTTON_TONES.plain.fill]} {...buttonProps}>
        <Icon name={icon} size={24} color={color} />
        <AppText kind="strong">{label}</AppText>
      </Tappable>
      <AppText kind="muted" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 180, gap: GAP.xs },
  button: {
    height: 52,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: GAP.sm,
    borderRadius: CORNER.card,
  },
  caption: { textAlign: 'center' },
});
