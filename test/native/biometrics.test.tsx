import { biometrics } from '@league/app/adapters/biometrics.ts';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

test.each([true, false])('biometrics are available only if enrolled: %s', async (isEnrolled) => {
  isEnrolledAsync.mockResolvedValue(isEnrolled);
  expect(await biometrics.isAvailable()).toBe(isEnrolled);
});

test("a match passes, and the phone's passcode is not a way round", async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await biometrics.check('Unlock')).toBe('passed');
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ promptMessage: 'Unlock', disableDeviceFallback: true }),
  );
});

test.each([
  ['authentication_failed', 'failed'],
  ['user_cancel', 'failed'],
  ['user_fallback', 'failed'],
  ['timeout', 'failed'],
  ['unable_to_process', 'failed'],
  ['no_space', 'failed'],
  ['invalid_context', 'failed'],
  ['unknown', 'failed'],
  ['unknown: -1004, User interaction is required.', 'failed'],
  ['app_cancel', 'interrupted'],
  ['system_cancel', 'interrupted'],
  ['lockout', 'lockedOut'],
  ['not_available', 'unavailable'],
  ['not_enrolled', 'unavailable'],
  ['passcode_not_set', 'unavailable'],
])('a prompt that ends with %s is %s', async (error, check) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await biometrics.check('Unlock')).toBe(check);
});
