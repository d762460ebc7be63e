import type { QueryClient } from '@tanstack/react-query';

/**
 * The freshest copy of a thing in any reply that the phone holds. `telltale` is a field that only
 * the whole thing has, and a mention of it elsewhere lacks.
 */
export function findCopy<Thing extends { id: string }>(
  queryClient: QueryClient,
  id: string,
  telltale: keyof Thing,
): { thing: Thing; fetchedAt: number } | undefined {
  function search(value: unknown): Thing | undefined {
    if (typeof value !== 'object' || value === null) return undefined;
    if ('id' in value && value.id === id && telltale in value) return value as Thing;
    for (const child of Object.values(value)) {
      const found = search(child);
      if (found) return found;
    }
    return undefined;
  }

  const newestFirst = queryClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => state)
    .sort((one, other) => other.dataUpdatedAt - one.dataUpdatedAt);
  for (const { data, dataUpdatedAt } of newestFirst) {
    const thing = search(data);
    if (thing) return { thing, fetchedAt: dataUpdatedAt };
  }
  return undefined;
}
