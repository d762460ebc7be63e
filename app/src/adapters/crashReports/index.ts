import type { CrashReporter } from '../../ports/crashReporter';
import { watchForCrashes } from './watchForCrashes';

/** Reports to a Sentry-compatible address. Its SDK is large, and loads only once it is needed. */
export function createCrashReporter(dsn: string | undefined): CrashReporter | undefined {
  if (!dsn) return undefined;
  let sentry: CrashReporter | undefined;
  let userId: string | null = null;

  const withSentry = (act?: (started: CrashReporter) => void): void => {
    import('./sentry')
      .then(({ startSentry }) => {
        sentry ??= startSentry(dsn);
        sentry.setUser(userId);
        act?.(sentry);
      })
      // Left unhandled, a failure to report would be reported in its turn, without end.
      .catch(() => undefined);
  };
  const report = (error: unknown): void => withSentry((started) => started.report(error));
  watchForCrashes({ start: withSentry, report });

  return {
    report,
    setUser(id) {
      userId = id;
      sentry?.setUser(id);
    },
  };
}
