// What VoiceOver and TalkBack send to a control.
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const send = (name, event, actionName) =>
  fireEvent(screen.getByLabelText(name), event, { nativeEvent: { actionName } });

/** A double tap. */
export const activate = (name) =>
  send(name, Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction', 'activate');

/** A swipe up on a knob, fader or pad. */
export const increment = (name) => send(name, 'accessibilityAction', 'increment');
