import type { Biometrics } from '../ports/biometrics';

/** Whoever is at a browser can read what it stores, so a lock there would protect nothing. */
export const biometrics: Biometrics = {
  isAvailable: () => Promise.resolve(false),
  check: () => Promise.resolve('unavailable'),
};
