import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CORNER, PALETTE, withOpacity } from '../../constants/palette.js';
import { STEPS_PER_BAR } from '../../constants/studio.js';

/**
 * Frames the cell that is playing, in a parent that equal cells fill with no gap or padding.
 * `step` is a shared value, counted from 0 or null for none, so the frame moves without a render.
 */
export default function StepMarker({ step, columns = STEPS_PER_BAR, rows = 1, style, testID }) {
  const place = useAnimatedStyle(() => {
    const cell = step.get() ?? 0;
    return {
      opacity: step.get() === null ? 0 : 1,
      transform: [
        { translateX: `${(cell % columns) * 100}%` },
        { translateY: `${Math.floor(cell / columns) * 100}%` },
      ],
    };
  });
  const size = { width: `${100 / columns}%`, height: `${100 / rows}%` };
  return <Animated.View testID={testID} style={[styles.frame, size, style, place]} />;
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    pointerEvents: 'none',
    backgroundColor: withOpacity(PALETTE.teal, 0.12),
    borderRadius: CORNER.card,
    borderWidth: 1.5,
    borderColor: PALETTE.teal,
    boxShadow: `0 0 10px ${withOpacity(PALETTE.teal, 0.5)}`,
  },
});
