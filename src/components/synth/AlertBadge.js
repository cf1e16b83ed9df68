import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../constants/palette.js';
import Icon from '../shared/Icon.js';

/** Marks an input whose cable is muted by a depth knob at zero, and that knob's section. */
export default function AlertBadge({ style, ...viewProps }) {
  return (
    <View {...viewProps} style={[styles.badge, style]}>
      <Icon name="exclamation-thick" size={10} color={PALETTE.textOnLight} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    width: 14,
    height: 14,
    borderRadius: 7,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PALETTE.gold,
    boxShadow: `0 0 6px ${PALETTE.gold}`,
    pointerEvents: 'none',
  },
});
