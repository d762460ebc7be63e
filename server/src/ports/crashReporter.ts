export interface CrashScene {
  /** An endpoint's pattern or a job's name: never an address as it was called. */
  during?: string;
  userId?: string;
}

export interface CrashReporter {
  /** Never throws, and never makes its caller wait. */
  report: (error: unknown, scene: CrashScene) => void;
  /** Gives reports that are on their way a moment to arrive. */
  flush: () => Promise<void>;
}
