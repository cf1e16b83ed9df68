import { LinearGradient } from 'expo-linear-gradient';
import clamp from 'lodash/clamp.js';
import pull from 'lodash/pull.js';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { CORNER, FADES } from '../../constants/palette.js';
import TouchArea from '../shared/TouchArea.js';
import { useMeasuredSize } from '../shared/useMeasuredSize.js';
import TouchTrail from './TouchTrail.js';
import { usePadWithoutFinger } from './usePadWithoutFinger.js';
import { useTrail } from './useTrail.js';

/**
 * A touch pad that follows its newest finger, even past its edge. `onMove({ x, y })` counts 0 to 1
 * from the lower left corner, and `onLift` comes when no finger is left. `children` are its print.
 */
export default function XyPad({ color, children, ...pad }) {
  const { onMove, onLift } = pad;
  const screenReaderProps = usePadWithoutFinger(pad);
  const [size, handleLayout] = useMeasuredSize();
  const fingersRef = useRef([]);
  const isTouched = useSharedValue(false);
  const { points, nowMs, extend } = useTrail();

  function follow(finger, isLanding) {
    onMove({ x: clamp(finger.x / size.width, 0, 1), y: clamp(1 - finger.y / size.height, 0, 1) });
    extend(finger, isLanding);
  }

  function handleFingerDown(finger) {
    if (!size) return;
    fingersRef.current.push(finger);
    follow(finger, true);
    isTouched.set(true);
  }

  function handleFingerMove(finger) {
    if (finger === fingersRef.current.at(-1)) follow(finger, false);
  }

  function handleFingerUp(finger) {
    const remaining = pull(fingersRef.current, finger).at(-1);
    if (remaining) follow(remaining, true);
    else onLift();
    isTouched.set(Boolean(remaining));
  }

  return (
    <TouchArea
      {...screenReaderProps}
      onLayout={handleLayout}
      onFingerDown={handleFingerDown}
      onFingerMove={handleFingerMove}
      onFingerUp={handleFingerUp}
      style={styles.pad}
    >
      <LinearGradient colors={FADES.touchPad} style={styles.glass}>
        {children}
      </LinearGradient>
      <TouchTrail points={points} nowMs={nowMs} isTouched={isTouched} color={color} />
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, overflow: 'hidden', borderRadius: CORNER.card },
  glass: { flex: 1, pointerEvents: 'none' },
});
