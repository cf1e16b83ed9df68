import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A line through the points of a trail that are younger than `lifeMs`. */
export default function TrailStroke({ points, nowMs, lifeMs, ...strokeProps }) {
  const shape = useAnimatedProps(() => {
    const oldestMs = nowMs.get() - lifeMs;
    const segments = points
      .get()
      .filter(({ ms }) => ms > oldestMs)
      .map(({ pathXY, isLanding }, index) => `${isLanding || index === 0 ? 'M' : 'L'} ${pathXY}`);
    return { d: segments.join(' ') || 'M 0 0' };
  });
  return (
    <AnimatedPath
      animatedProps={shape}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      {...strokeProps}
    />
  );
}
