import { createCrashReporter } from '@league/app/adapters/crashReports/index.ts';

declare global {
  /** Set by a journey before the app loads, to read what it reports. */
  var crashReportsDsn: string | undefined;
}

export const crashReporter = createCrashReporter(globalThis.crashReportsDsn);
