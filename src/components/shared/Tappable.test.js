import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import Tappable from './Tappable.js';

const { UNDETERMINED, BEGAN, ACTIVE, END, FAILED } = State;

const button = () => screen.getByLabelText('Play');

async function renderButton(props) {
  const onPress = jest.fn();
  await render(<Tappable name="Play" onPress={onPress} {...props} />, {
    wrapper: GestureHandlerRootView,
  });
  return onPress;
}

/** Reports a gesture's states in turn, as gesture-handler's native side does. */
async function passThrough(...states) {
  let oldState = UNDETERMINED;
  for (const state of states) {
    const { handlerTags, onGestureHandlerStateChange } = button().parent.props;
    const nativeEvent = { handlerTag: handlerTags[0], oldState, state, handlerData: {} };
    await act(() => onGestureHandlerStateChange({ nativeEvent }));
    oldState = state;
  }
}

test('a tap presses it once', async () => {
  const onPress = await renderButton();

  await passThrough(BEGAN, ACTIVE, END);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a finger that slides off does not press it', async () => {
  const onPress = await renderButton();

  await passThrough(BEGAN, FAILED);

  expect(onPress).not.toHaveBeenCalled();
});

test('it dims under a finger', async () => {
  await renderButton();

  await passThrough(BEGAN);

  expect(button()).toHaveStyle({ opacity: 0.6 });
});

test('a tap ends the typing in a field', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderButton();

  await passThrough(BEGAN, ACTIVE, END);

  expect(dismiss).toHaveBeenCalled();
});

test.each(['accessibilityTap', 'accessibilityAction'])(
  'a screen reader presses it with %s',
  async (eventName) => {
    const onPress = await renderButton();

    await fireEvent(button(), eventName);

    expect(onPress).toHaveBeenCalledTimes(1);
  }
);

test('a screen reader cannot press it while it is disabled', async () => {
  const onPress = await renderButton({ disabled: true });

  await fireEvent(button(), 'accessibilityTap');

  expect(onPress).not.toHaveBeenCalled();
});
