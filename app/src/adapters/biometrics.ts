import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { LocalAuthenticationError } from 'expo-local-authentication';
import type { BiometricCheck, Biometrics } from '../ports/biometrics';

// Any other error is a failed try. Android never says `authentication_failed`: its prompt stays up
// through wrong fingers, and ends as `user_cancel`.
const NOT_FAILURES: Partial<Record<LocalAuthenticationError, BiometricCheck>> = {
  app_cancel: 'interrupted',
  system_cancel: 'interrupted',
  lockout: 'lockedOut',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const biometrics: Biometrics = {
  isAvailable: isEnrolledAsync,
  async check(promptMessage) {
    // Our fallback is a fresh sign-in, so the phone's passcode is not offered.
    const reply = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return reply.success ? 'passed' : (NOT_FAILURES[reply.error] ?? 'failed');
  },
};
