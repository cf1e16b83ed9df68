import clamp from 'lodash/clamp.js';
import { useRef, useState } from 'react';

const HOLD_MS = 800;
const ROWS = 10;

const ACTIONS = [
  { name: 'activate', across: 0, up: 0 },
  { name: 'increment', across: 1, up: 0 },
  { name: 'decrement', across: -1, up: 0 },
  { name: 'up', label: 'Move up', across: 0, up: 1 },
  { name: 'down', label: 'Move down', across: 0, up: -1 },
];

/**
 * Props that let a screen reader play a pad. Each action moves a spot by one of the pad's
 * `columns` or rows, and holds it there for a moment. `describe({ x, y })` gives what is read out.
 */
export function usePadWithoutFinger({ name, columns, describe, onMove, onLift }) {
  const [spot, setSpot] = useState({ column: 0, row: ROWS });
  const liftTimerRef = useRef(null);

  const placeOf = ({ column, row }) => ({ x: Math.min(column / (columns - 1), 1), y: row / ROWS });

  function perform(actionName) {
    const { across, up } = ACTIONS.find((action) => action.name === actionName);
    const moved = {
      column: clamp(spot.column + across, 0, columns - 1),
      row: clamp(spot.row + up, 0, ROWS),
    };
    onMove(placeOf(moved));
    clearTimeout(liftTimerRef.current);
    liftTimerRef.current = setTimeout(onLift, HOLD_MS);
    setSpot(moved);
  }

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': name,
    'aria-valuetext': describe(placeOf(spot)),
    accessibilityActions: ACTIONS.map((action) => ({ name: action.name, label: action.label })),
    onAccessibilityAction: ({ nativeEvent }) => perform(nativeEvent.actionName),
    onAccessibilityTap: () => perform('activate'),
  };
}
