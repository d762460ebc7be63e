import { SERVICE_WORKER_PATH } from '@league/contract';

/** Lets the browser start the app with no connection, where our server is the one that serves it. */
export function keepAppFiles(apiUrl: string): void {
  const worker = new URL(apiUrl + SERVICE_WORKER_PATH, location.origin);
  // Plain HTTP and some private windows have no service workers. The app still works there online.
  if (worker.origin !== location.origin || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register(worker).catch(() => undefined);
}
