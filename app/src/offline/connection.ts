import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

export const useConnection = create(() => ({
  /** Whether the last request reached our server. The phone's own word is not to be trusted. */
  isReachable: true,
  /** Whether the club's event stream is open. */
  isStreaming: false,
}));

/** Calls back whenever it is worth trying the server again at once. Returns what stops it. */
export function onChanceToConnect(tryNow: () => void): () => void {
  const subscriptions = [
    useConnection.subscribe((now, before) => {
      if (now.isReachable && !before.isReachable) tryNow();
    }),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) tryNow();
    }),
    focusManager.subscribe((isInFront) => {
      if (isInFront) tryNow();
    }),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
