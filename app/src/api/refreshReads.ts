import type { Query, QueryClient } from '@tanstack/react-query';

/** Fetches again the chosen reads that are on screen, and marks the rest of them stale. */
export async function refreshReads(
  queryClient: QueryClient,
  predicate?: (query: Query) => boolean,
): Promise<void> {
  // The library restarts neither a first fetch nor one off screen, and takes its reply as fresh
  // although it may be from before the change.
  const overtaken = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined || !query.isActive());
  for (const query of overtaken) {
    const stopWaiting = queryClient.getQueryCache().subscribe(() => {
      if (query.state.fetchStatus === 'fetching') return;
      stopWaiting();
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    });
  }
  await queryClient.invalidateQueries({ predicate });
}
