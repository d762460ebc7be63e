import type { Throttle } from '../../db/throttles.ts';

export const PASSWORD_TRIES: Throttle = { name: 'password', tries: 10, perMinutes: 15 };
export const CODE_EMAILS: Throttle = { name: 'code-email', tries: 5, perMinutes: 30 };

/** With five tries at each code, this holds a guesser to 100 a day. */
export const CODE_EMAILS_A_DAY: Throttle = { name: 'code-day', tries: 20, perMinutes: 24 * 60 };

/** Loose, because a whole club signs up on the clubhouse Wi-Fi. */
export const TRIES_FROM_ADDRESS: Throttle = { name: 'auth-address', tries: 1000, perMinutes: 15 };
