/**
 * `interrupted` is no fault of the person's: a call came in, say. `lockedOut` means that the phone
 * itself has stopped taking tries.
 */
export type BiometricCheck = 'passed' | 'failed' | 'interrupted' | 'lockedOut' | 'unavailable';

export interface Biometrics {
  /** Whether a face or a fingerprint is set up, and we may use it. */
  isAvailable: () => Promise<boolean>;
  /** Shows the system's prompt once. */
  check: (prompt: string) => Promise<BiometricCheck>;
}
