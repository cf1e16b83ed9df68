import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { LIGHT_MS, PALETTE, withOpacity } from '../../constants/palette.js';

/** A lamp. `level` is a shared value from 0 to 1, so that it blinks without a render. */
export default function Light({ level, color = PALETTE.teal, size = 8, testID }) {
  const brightness = useAnimatedStyle(() => {
    const opacity = level.get();
    // A level between off and on is already gliding. Easing it too would redraw on every frame.
    if (opacity > 0 && opacity < 1) return { opacity };
    return { opacity: withTiming(opacity, { duration: opacity > 0 ? LIGHT_MS.on : LIGHT_MS.off }) };
  });
  const lens = { width: size, height: size, borderRadius: size / 2 };
  const glow = { backgroundColor: color, boxShadow: `0 0 ${size}px ${color}` };
  return (
    <View style={[styles.lamp, lens, { backgroundColor: withOpacity(color, 0.2) }]}>
      <Animated.View testID={testID} style={[lens, glow, brightness]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lamp: { pointerEvents: 'none' },
});
