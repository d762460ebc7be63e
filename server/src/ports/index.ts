import type { Clock } from './clock.ts';
import type { CrashReporter } from './crashReporter.ts';
import type { Mailer } from './mailer.ts';
import type { Notifier } from './notifier.ts';
import type { Payments } from './payments.ts';

/** All that is outside us. An entry point hands these in. */
export interface Ports {
  clock: Clock;
  mailer: Mailer;
  notifier: Notifier;
  /** Without this, clubs have their trial and the operator extends them. */
  payments?: Payments;
  crashReporter?: CrashReporter;
}
