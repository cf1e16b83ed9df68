const ACTIONS = [{ name: 'activate' }];

/** Props that make a view a button for a screen reader, whose taps do not reach gestures. */
export const spokenButton = (name, onActivate) => ({
  accessible: true,
  role: 'button',
  'aria-label': name,
  // VoiceOver's double tap arrives as a tap, and TalkBack's as an action.
  onAccessibilityTap: onActivate,
  accessibilityActions: ACTIONS,
  onAccessibilityAction: onActivate,
});
