export interface Reporting {
  start: () => void;
  report: (error: unknown) => void;
}

/** Only an SDK that is already running can record a crash that ends the app. */
export function watchForCrashes({ start }: Reporting): void {
  start();
}
