import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { QueuedResult } from './queuedResult';
import type { ResultQueue, ResultQueueStore } from './resultQueue';

export const ResultQueueContext = createContext<ResultQueueStore | null>(null);

export function useResultQueue<Slice>(select: (queue: ResultQueue) => Slice): Slice {
  const store = use(ResultQueueContext);
  if (!store) throw new Error('Render this inside AccountStorage');
  return useStore(store, select);
}

/** The result for this match that is still to be sent, if there is one. */
export function usePendingResult(matchId: string): QueuedResult | undefined {
  return useResultQueue(({ unsent }) => unsent.findLast(({ match }) => match.id === matchId));
}
