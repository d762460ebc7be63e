import { AccessibilityInfo, Keyboard, type HostInstance, type ViewProps } from 'react-native';

export const OUT_OF_REACH: ViewProps = { 'aria-hidden': true };

/** Takes the focus from the screen, and returns the way to give it back. */
export function borrowFocus(): () => void {
  Keyboard.dismiss();
  return () => Keyboard.dismiss();
}

export function focusOn(heading: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}
