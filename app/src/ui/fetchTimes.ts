import { createContext, use, useEffect, useId } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** When each read on one screen was fetched, so that its offline banner can say how old they are. */
export type FetchTimes = StoreApi<Record<string, number | undefined>>;

export const createFetchTimes = (): FetchTimes => createStore(() => ({}));

export const FetchTimesContext = createContext<FetchTimes | null>(null);

export function useReportFetchTime(fetchedAt: number | undefined): void {
  const times = use(FetchTimesContext);
  const id = useId();
  useEffect(() => {
    times?.setState({ [id]: fetchedAt });
    return () => times?.setState({ [id]: undefined });
  }, [times, id, fetchedAt]);
}

export function oldestOf(times: ReturnType<FetchTimes['getState']>): number | undefined {
  const known = Object.values(times).filter((time): time is number => Boolean(time));
  return known.length > 0 ? Math.min(...known) : undefined;
}
