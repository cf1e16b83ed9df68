// Touches as gesture-handler's native side reports them to a TouchArea.
import { act, fireEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

const EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

let nextId = 0;

/** Puts a finger on a TouchArea, in its own points, and gives the means to move and lift it. */
export async function touch(touchArea, x = 0, y = 0) {
  const { handlerTags, onGestureHandlerTouchEvent } = touchArea.parent.props;
  const point = { id: nextId++, x, y };

  function send(type) {
    const touches = [{ ...point }];
    const nativeEvent = {
      handlerTag: handlerTags[0],
      eventType: EVENT_TYPES[type],
      changedTouches: touches,
      allTouches: touches,
    };
    return act(() => onGestureHandlerTouchEvent({ nativeEvent }));
  }

  await send('down');
  return {
    lift: () => send('up'),
    cancel: () => send('cancel'),
    moveTo(toX, toY) {
      Object.assign(point, { x: toX, y: toY });
      return send('move');
    },
  };
}

/** Drags a knob or fader up by `points`, or down if that is negative. */
export async function turn(knob, points) {
  const finger = await touch(knob);
  await finger.moveTo(0, -points);
  await finger.lift();
}

/** Nothing is laid out in Jest, so a view that measures itself is told its size. */
export const layOut = (view, width, height) =>
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });

/** Taps a Tappable, with the changes of state that gesture-handler's native side reports. */
export function tap(button) {
  const { handlerTags, onGestureHandlerStateChange } = button.parent.props;
  const states = [State.UNDETERMINED, State.BEGAN, State.ACTIVE, State.END];
  return act(() => {
    states.slice(1).forEach((state, index) => {
      const change = { handlerTag: handlerTags[0], oldState: states[index], state };
      onGestureHandlerStateChange({ nativeEvent: { ...change, handlerData: {} } });
    });
  });
}
