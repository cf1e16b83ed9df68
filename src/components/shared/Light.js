import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { LIGHT_MS, PALETTE, withOpacity } from '../../constants/palette.js';

/** A lamp. `level` is a shared value from 0 to 1, so that it blinks without a render. */
export default function Light({ level, color = PALETTE.teal, size = 8, testID }) {
  const brightness = useAnimatedStyle(() => {
    const duration = level.get() > 0 ? LIGHT_MS.on : LIGHT_MS.off;
    return { opacity: withTiming(level.get(), { duration }) };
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
