/**
 * Turns a gesture's touch events into fingers. A finger is one object from landing to lifting:
 * `{ x, y, startX, startY, wasCancelled }`, in the view's own points. Each lifts exactly once.
 */
export function createFingerTracker(activation) {
  const fingers = new Map();
  let listeners = {};

  function lift(id, wasCancelled) {
    const finger = fingers.get(id);
    if (!finger) return;
    fingers.delete(id);
    listeners.onFingerUp?.(Object.assign(finger, { wasCancelled }));
  }

  function land({ id, x, y }) {
    if (fingers.has(id)) return;
    const finger = { x, y, startX: x, startY: y, wasCancelled: false };
    fingers.set(id, finger);
    listeners.onFingerDown?.(finger);
  }

  function move({ id, x, y }) {
    const finger = fingers.get(id);
    if (!finger || (finger.x === x && finger.y === y)) return;
    Object.assign(finger, { x, y });
    listeners.onFingerMove?.(finger);
  }

  function cancelAll() {
    for (const id of [...fingers.keys()]) lift(id, true);
  }

  return {
    cancelAll,

    reportTo(newListeners) {
      listeners = newListeners;
    },

    gestureConfig: {
      // Without Reanimated the callbacks are plain functions on a device too, never worklets.
      disableReanimated: true,
      ...activation,
      shouldCancelWhenOutside: false,
      onTouchesDown: ({ changedTouches }) => changedTouches.forEach(land),
      onTouchesMove: ({ changedTouches }) => changedTouches.forEach(move),
      onTouchesUp: ({ changedTouches }) => changedTouches.forEach(({ id }) => lift(id, false)),
      onTouchesCancel: ({ changedTouches }) => changedTouches.forEach(({ id }) => lift(id, true)),
      onFinalize: cancelAll,
    },
  };
}
