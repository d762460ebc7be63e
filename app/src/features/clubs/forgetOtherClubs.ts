import { api } from '@league/contract';
import type { Query, QueryClient } from '@tanstack/react-query';

/**
 * Drops all that is cached of any club but these. Only some addresses name their club, so a read of
 * a competition, match or player is kept if a read that is kept mentions it.
 */
export function forgetOtherClubs(queryClient: QueryClient, clubIds: readonly string[]): void {
  const clubPaths = new Set<unknown>(
    Object.values(api)
      .filter(({ access }) => access === 'member' || access === 'admin')
      .map(({ path }) => path),
  );
  const unclaimed = new Set(
    queryClient
      .getQueryCache()
      .findAll({ predicate: ({ queryKey }) => clubPaths.has(queryKey[0]) }),
  );

  function keepMentionedIn(data: unknown): void {
    const mentions = JSON.stringify(data);
    const kept = [...unclaimed].filter((query) => mentions.includes(resourceIdOf(query)));
    for (const query of kept) unclaimed.delete(query);
    if (kept.length > 0) keepMentionedIn(kept.map(({ state }) => state.data));
  }

  keepMentionedIn(clubIds);
  queryClient.removeQueries({ predicate: (query) => unclaimed.has(query) });
}

function resourceIdOf({ queryKey }: Query): string {
  const [, , id] = String(queryKey[1]).split(/[/?]/);
  return String(id);
}
