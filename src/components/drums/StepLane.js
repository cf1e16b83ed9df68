import clamp from 'lodash/clamp.js';
import { StyleSheet } from 'react-native';
import { STEPS_PER_BAR } from '../../constants/studio.js';
import TouchArea from '../shared/TouchArea.js';
import { useMeasuredSize } from '../shared/useMeasuredSize.js';

// A tap that rolls over the edge of its key must not reach the next one.
const TAP_SLOP_POINTS = 16;

/**
 * One touch surface for a row's 16 keys, which opens far sooner than 16 buttons. `onPress(step,
 * finger)` comes as a finger lands, and `onSlide(firstStep, step, finger)` as it moves along.
 */
export default function StepLane({ onPress, onSlide, style, ...viewProps }) {
  const [size, handleLayout] = useMeasuredSize();
  const stepAt = (x) => clamp(Math.floor((x / size.width) * STEPS_PER_BAR), 0, STEPS_PER_BAR - 1);

  function handleFingerDown(finger) {
    if (size) onPress(stepAt(finger.x), finger);
  }

  function handleFingerMove(finger) {
    const isSliding = Math.abs(finger.x - finger.startX) > TAP_SLOP_POINTS;
    if (size && isSliding) onSlide(stepAt(finger.startX), stepAt(finger.x), finger);
  }

  return (
    <TouchArea
      {...viewProps}
      onLayout={handleLayout}
      onFingerDown={handleFingerDown}
      onFingerMove={handleFingerMove}
      style={[styles.lane, style]}
    />
  );
}

const styles = StyleSheet.create({
  lane: { flex: 1, flexDirection: 'row' },
});
