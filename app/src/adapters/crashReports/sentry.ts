import { withoutContactData } from '@league/contract';
import { captureException, init, setUser } from '@sentry/react-native';
import type { CrashReporter } from '../../ports/crashReporter';

export function startSentry(dsn: string): CrashReporter {
  init({
    dsn,
    // Breadcrumbs hold addresses and tapped names, and a native crash skips `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: withoutContactData,
  });
  return {
    setUser: (id) => setUser(id ? { id } : null),
    report: (error) => void captureException(error),
  };
}
