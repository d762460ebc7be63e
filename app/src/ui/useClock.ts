import { MINUTE_MS } from '@league/rules';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function onTick(tick: () => void): () => void {
  const timer = setInterval(tick, MINUTE_MS);
  // Timers stop while the app is in the background.
  const unsubscribe = focusManager.subscribe(tick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Words that depend on the time, kept right however long the screen stays open. */
export function useClock<Words extends string | undefined>(at: (now: Date) => Words): Words {
  return useSyncExternalStore(onTick, () => at(new Date()));
}
