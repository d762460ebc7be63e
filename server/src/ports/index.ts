import type { Clock } from './clock.ts';
import type { Mailer } from './mailer.ts';
import type { Notifier } from './notifier.ts';

/** All that is outside us. An entry point hands these in. */
export interface Ports {
  clock: Clock;
  mailer: Mailer;
  notifier: Notifier;
}
