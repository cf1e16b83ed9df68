import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { spokenButton } from './spokenButton.js';
import { useTap } from './useTap.js';

/**
 * The base of every button. It is a tap gesture, because React Native's buttons and
 * gesture-handler's both ignore a finger while another holds a key or a knob.
 */
export default function Tappable(props) {
  const { name, role = 'button', isOn, disabled = false, onPress, style, ...viewProps } = props;

  function handlePress() {
    if (disabled) return;
    // On a device, a field keeps the focus and its keyboard until it is told otherwise.
    Keyboard.dismiss();
    onPress();
  }

  const [gesture, isPressed] = useTap(handlePress, !disabled);
  const stateName = role === 'tab' || role === 'button' ? 'aria-selected' : 'aria-checked';
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        {...spokenButton(name, handlePress)}
        {...{ role, 'aria-disabled': disabled, [stateName]: isOn }}
        style={[style, isPressed && styles.pressed, disabled && styles.disabled]}
        {...viewProps}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
