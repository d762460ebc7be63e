import type { BiometricCheck, Biometrics } from '@league/app/ports/biometrics.ts';
import { askInDialog } from './askInDialog';

const REMOVED = 'stand-in:biometrics-removed';

/** Each check asks how it should end. Removed biometrics come back in a new tab. */
export const standInBiometrics: Biometrics = {
  isAvailable: () => Promise.resolve(!sessionStorage.getItem(REMOVED)),
  async check(prompt) {
    if (sessionStorage.getItem(REMOVED)) return 'unavailable';
    const check = await askInDialog<BiometricCheck>(`Stand-in biometrics: ${prompt}`, {
      'Recognise me': 'passed',
      "Don't recognise me": 'failed',
      'Interrupt with a call': 'interrupted',
      'Lock me out': 'lockedOut',
      'Remove biometrics': 'unavailable',
    });
    if (check === 'unavailable') sessionStorage.setItem(REMOVED, 'yes');
    return check;
  },
};
