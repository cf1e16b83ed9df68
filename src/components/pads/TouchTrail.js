import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { LIGHT_MS, withOpacity } from '../../constants/palette.js';
import TrailStroke from './TrailStroke.js';
import { TRAIL_MS } from './useTrail.js';

const HALO_SIZE = 56;

// Wider strokes last less long, so together they taper like a comet's tail.
const STROKES = [
  { lifeMs: TRAIL_MS, strokeWidth: 2, strokeOpacity: 0.5 },
  { lifeMs: TRAIL_MS * 0.75, strokeWidth: 5, strokeOpacity: 0.4 },
  { lifeMs: TRAIL_MS * 0.5, strokeWidth: 9, strokeOpacity: 0.3 },
  { lifeMs: TRAIL_MS * 0.25, strokeWidth: 16, strokeOpacity: 0.2 },
];

/** A halo round the finger and a fading tail behind it, both drawn from shared values. */
export default function TouchTrail({ points, nowMs, isTouched, color }) {
  const halo = useAnimatedStyle(() => {
    const { x, y } = points.get().at(-1) ?? { x: 0, y: 0 };
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const glow = useAnimatedStyle(() => ({
    opacity: isTouched.get() ? 1 : withTiming(0, { duration: LIGHT_MS.off }),
  }));
  const tint = {
    borderColor: color,
    backgroundColor: withOpacity(color, 0.25),
    boxShadow: `0 0 24px ${color}`,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        {STROKES.map((stroke) => (
          <TrailStroke
            key={stroke.lifeMs}
            points={points}
            nowMs={nowMs}
            stroke={color}
            {...stroke}
          />
        ))}
      </Svg>
      <Animated.View style={[styles.halo, tint, halo, glow]} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  halo: {
    position: 'absolute',
    top: -HALO_SIZE / 2,
    left: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    borderWidth: 2,
  },
});
