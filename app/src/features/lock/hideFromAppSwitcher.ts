import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** The system takes its picture before JavaScript can draw a cover. Returns what undoes this. */
export function hideFromAppSwitcher(): () => void {
  if (Platform.OS === 'ios') {
    void enableAppSwitcherProtectionAsync(FULL_BLUR);
    return () => void disableAppSwitcherProtectionAsync();
  }
  // On Android this stops screenshots too.
  void preventScreenCaptureAsync();
  return () => void allowScreenCaptureAsync();
}
