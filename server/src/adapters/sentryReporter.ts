import { withoutContactData } from '@league/contract';
import * as Sentry from '@sentry/node';
import type { CrashReporter } from '../ports/crashReporter.ts';

const FLUSH_MS = 5000;

export function createSentryReporter(dsn: string): CrashReporter {
  // The usual ten frames of a failed query are all inside the database libraries.
  Error.stackTraceLimit = 50;
  Sentry.init({
    dsn,
    // The default set records requests, queries and the console.
    defaultIntegrations: false,
    integrations: [
      Sentry.linkedErrorsIntegration(),
      Sentry.onUncaughtExceptionIntegration(),
      Sentry.onUnhandledRejectionIntegration({ mode: 'strict' }),
    ],
    dataCollection: {
      userInfo: false,
      cookies: false,
      httpHeaders: false,
      httpBodies: [],
      urlQueryParams: false,
      databaseQueryData: false,
      stackFrameVariables: false,
    },
    sendClientReports: false,
    beforeSend: withoutContactData,
  });

  return {
    report(error, { during, userId }) {
      Sentry.captureException(error, { user: { id: userId }, tags: { during } });
    },
    async flush() {
      await Sentry.flush(FLUSH_MS);
    },
  };
}
