export interface CrashReporter {
  /** Whose id goes with each report from now on. */
  setUser: (userId: string | null) => void;
  /** For a fault that was caught. Uncaught ones are reported without being asked. */
  report: (error: unknown) => void;
}
