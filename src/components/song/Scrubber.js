import clamp from 'lodash/clamp.js';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CORNER, PALETTE, TOUCH_SIZE, withOpacity } from '../../constants/palette.js';
import TouchArea from '../shared/TouchArea.js';

/**
 * A scroll bar wide enough for a finger, beside a list of the same `height`. `offset` is a shared
 * value. A screen reader skips it, and scrolls the list itself.
 */
export default function Scrubber({ height, contentHeight, offset, onScrollTo, children }) {
  const scale = height / contentHeight;
  const place = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() * scale }] }));
  const handleFinger = ({ y }) =>
    onScrollTo(clamp(y / scale - height / 2, 0, contentHeight - height));
  return (
    <TouchArea
      aria-hidden
      testID="Song overview"
      onFingerDown={handleFinger}
      onFingerMove={handleFinger}
      style={[styles.track, { height }]}
    >
      {children}
      <Animated.View style={[styles.thumb, { height: height * Math.min(scale, 1) }, place]} />
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TOUCH_SIZE,
    overflow: 'hidden',
    backgroundColor: PALETTE.shadow,
    borderRadius: CORNER.card - 2,
  },
  thumb: {
    position: 'absolute',
    width: '100%',
    backgroundColor: withOpacity(PALETTE.purpleText, 0.12),
    borderRadius: CORNER.card - 2,
    borderWidth: 1.5,
    borderColor: PALETTE.purpleText,
  },
});
