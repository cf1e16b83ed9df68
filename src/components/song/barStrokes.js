import clamp from 'lodash/clamp.js';

const TAP_SLOP_POINTS = 12;

// The bar that each dragging finger has reached. A finger that has not set off is not in here.
const reachedBars = new WeakMap();

/**
 * Finger handlers for the timeline's row that starts at `firstBar`. A sideways drag, which may go
 * on into other rows, calls `onStroke(fromBar, toBar, finger)` at each new bar that it reaches.
 */
export function barStrokeHandlers({ firstBar, layout, onTap, onStroke, onStrokeCancelled }) {
  const { columns, cellWidth, rowHeight } = layout;

  function barAt(x, y) {
    const column = clamp(Math.floor(x / cellWidth), 0, columns - 1);
    const rowStart = firstBar + Math.floor(y / rowHeight) * columns;
    return Math.max(rowStart, 1) + column;
  }

  return {
    onFingerMove(finger) {
      const { x, y, startX, startY } = finger;
      const isSideways = Math.abs(x - startX) > Math.max(TAP_SLOP_POINTS, 2 * Math.abs(y - startY));
      if (!isSideways && !reachedBars.has(finger)) return;
      const bar = barAt(x, y);
      if (bar === reachedBars.get(finger)) return;
      reachedBars.set(finger, bar);
      onStroke(barAt(startX, 0), bar, finger);
    },

    onFingerUp(finger) {
      const { x, y, startX, startY, wasCancelled } = finger;
      if (reachedBars.has(finger)) {
        if (wasCancelled) onStrokeCancelled(finger);
      } else if (!wasCancelled && Math.hypot(x - startX, y - startY) <= TAP_SLOP_POINTS) {
        onTap(barAt(startX, 0));
      }
    },
  };
}
