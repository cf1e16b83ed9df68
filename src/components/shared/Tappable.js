import { Touchable } from 'react-native-gesture-handler';

/**
 * The base of every button. It is gesture-handler's, because React Native's own buttons share one
 * responder and so ignore a finger while another holds a key or a knob.
 */
export default function Tappable({ name, role = 'button', isOn, disabled = false, ...props }) {
  const stateName = role === 'tab' || role === 'button' ? 'selected' : 'checked';
  return (
    <Touchable
      accessible
      // Not `role`: a browser would take that too, and there Touchable presses only as a button.
      accessibilityRole={role}
      accessibilityLabel={name}
      // A native button reads only accessibilityState, and a browser only the aria props.
      accessibilityState={{ disabled, [stateName]: isOn }}
      aria-disabled={disabled}
      aria-pressed={isOn}
      disabled={disabled}
      activeOpacity={0.6}
      defaultOpacity={disabled ? 0.4 : 1}
      {...props}
    />
  );
}
