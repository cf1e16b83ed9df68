import clamp from 'lodash/clamp.js';
import { useRef, useState } from 'react';

const FINE_BEYOND_POINTS = 60;
const FINE_SHARE = 0.125;
const TAP_SLOP_POINTS = 6;
const DOUBLE_TAP_MS = 350;
const MOST_POINTS_PER_CHOICE = 28;
const LEAST_POINTS_PER_CHOICE = 5;
const SCREEN_READER_STEP = 0.02;

function pointsForWholeRange({ choices }, travel) {
  if (!choices) return travel;
  const gaps = choices.length - 1;
  return gaps * clamp(travel / gaps, LEAST_POINTS_PER_CHOICE, MOST_POINTS_PER_CHOICE);
}

/**
 * What a knob and a fader share: drag up or down over `travel` points, move the finger aside for
 * fine steps, tap twice to reset, and adjust from a screen reader. Spread `touchProps` on a
 * TouchArea. `grip` is null, 'normal' or 'fine'.
 */
export function useVerticalDrag({ control, position, travel, onChange, onGrab, onRelease }) {
  const { name, range, format, init } = control;
  const [grip, setGrip] = useState(null);
  const dragRef = useRef(null);
  const lastTapMsRef = useRef(-Infinity);

  function moveTo(wanted, finger) {
    const within = clamp(wanted, 0, 1);
    onChange(range.choices ? range.toPosition(range.toValue(within)) : within, finger);
  }

  function handleTap() {
    const isSecond = Date.now() - lastTapMsRef.current < DOUBLE_TAP_MS;
    lastTapMsRef.current = Date.now();
    if (isSecond) onChange(range.toPosition(init));
  }

  function handleFingerDown(finger) {
    if (dragRef.current) return;
    dragRef.current = { finger, position, y: finger.y, hasMoved: false };
    onGrab?.();
    setGrip('normal');
  }

  function handleFingerMove(finger) {
    const drag = dragRef.current;
    if (drag?.finger !== finger) return;
    const isFine = Math.abs(finger.x - finger.startX) > FINE_BEYOND_POINTS;
    const points = (drag.y - finger.y) * (isFine ? FINE_SHARE : 1);
    const distance = Math.hypot(finger.x - finger.startX, finger.y - finger.startY);
    drag.y = finger.y;
    drag.hasMoved ||= distance > TAP_SLOP_POINTS;
    if (!drag.hasMoved) return;
    drag.position = clamp(drag.position + points / pointsForWholeRange(range, travel), 0, 1);
    moveTo(drag.position, finger);
    setGrip(isFine ? 'fine' : 'normal');
  }

  function handleFingerUp(finger) {
    const drag = dragRef.current;
    if (drag?.finger !== finger) return;
    dragRef.current = null;
    if (!drag.hasMoved && !finger.wasCancelled) handleTap();
    onRelease?.();
    setGrip(null);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const step = range.choices ? 1 / (range.choices.length - 1) : SCREEN_READER_STEP;
    moveTo(position + (nativeEvent.actionName === 'increment' ? step : -step));
  }

  const valueText = format(range.toValue(position));
  return {
    grip,
    valueText,
    touchProps: {
      onFingerDown: handleFingerDown,
      onFingerMove: handleFingerMove,
      onFingerUp: handleFingerUp,
      accessible: true,
      accessibilityRole: 'adjustable',
      'aria-label': name,
      'aria-valuetext': valueText,
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: handleAccessibilityAction,
    },
  };
}
