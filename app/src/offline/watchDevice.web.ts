import { onlineManager } from '@tanstack/react-query';

/**
 * TanStack Query follows a browser's connection and visibility by itself. But it starts as if
 * online, so after a launch with no signal it would take the signal's return for no change.
 */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
}
