import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import Icon from '../shared/Icon.js';

const ARROWS = { x: 'arrow-right', y: 'arrow-up' };

/** Names what a pad's 'x' or 'y' axis does, at the end where it is greatest. */
export default function AxisCaption({ axis, text }) {
  return (
    <View style={[styles.caption, styles[axis]]}>
      <Icon name={ARROWS[axis]} size={14} color={PALETTE.purpleText} />
      <AppText kind="label" color={PALETTE.purpleText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', alignItems: 'center', gap: GAP.xs },
  x: { right: GAP.sm, bottom: GAP.sm, flexDirection: 'row-reverse' },
  y: { left: GAP.sm, top: GAP.sm, flexDirection: 'row' },
});
