import type { Reporting } from './watchForCrashes';

/** A page outlives its faults, so a browser fetches the SDK only after the first one. */
export function watchForCrashes({ report }: Reporting): void {
  window.addEventListener('error', (event) => report(event.error ?? event.message));
  window.addEventListener('unhandledrejection', (event) => report(event.reason));
}
