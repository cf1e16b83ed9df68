import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { spokenButton } from './spokenButton.js';

const LONGEST_PRESS_MS = 60000;
const SLOP_POINTS = 24;

const tapConfig = (enabled, onTap, setIsPressed) => ({
  // Without Reanimated the callbacks are plain functions on a device too, never worklets.
  disableReanimated: true,
  enabled,
  maxDuration: LONGEST_PRESS_MS,
  maxDistance: SLOP_POINTS,
  touchAction: 'manipulation',
  onBegin: () => setIsPressed(true),
  onActivate: onTap,
  onFinalize: () => setIsPressed(false),
});

/**
 * The base of every button. It is a tap gesture, because React Native's buttons and
 * gesture-handler's both ignore a finger while another holds a key or a knob.
 */
export default function Tappable(props) {
  const { name, role = 'button', isOn, disabled = false, onPress, style, ...viewProps } = props;
  const [isPressed, setIsPressed] = useState(false);

  function handlePress() {
    if (!disabled) onPress();
  }

  const gesture = useTapGesture(tapConfig(!disabled, handlePress, setIsPressed));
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
