import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { FACE, PIVOT, SCALE_RADIUS } from './vuGeometry.js';

const LENGTH = SCALE_RADIUS + 12;
const FRONT_NEEDLE_SHORTER_BY = 16;
const WIDTH = 6;

// The engine gives the needle its weight. This only joins up its 30 readings a second.
const BETWEEN_READINGS = { duration: 40, easing: Easing.linear };

/**
 * One needle. `degrees` is a shared value, with 0 upright. The one in front is shorter, so
 * that both show when the two sides are level.
 */
export default function VuPointer({ degrees, color, isInFront, testID }) {
  const swing = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${degrees.get().toFixed(2)}deg`, BETWEEN_READINGS) }],
  }));
  const tip = isInFront ? FRONT_NEEDLE_SHORTER_BY : 0;
  return (
    <Animated.View testID={testID} style={[styles.centredOnPivot, swing]}>
      <Svg width="100%" height="50%" viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${LENGTH}`}>
        <Path d={`M -0.9 ${tip} H 0.9 L 2.4 ${LENGTH} H -2.4 Z`} fill={color} />
      </Svg>
    </Animated.View>
  );
}

const across = (units) => `${(100 * units) / FACE.width}%`;
const down = (units) => `${(100 * units) / FACE.height}%`;

const styles = StyleSheet.create({
  centredOnPivot: {
    position: 'absolute',
    left: across(PIVOT.x - WIDTH / 2),
    top: down(PIVOT.y - LENGTH),
    width: across(WIDTH),
    height: down(2 * LENGTH),
  },
});
