import { Unreachable } from '@league/contract';
import { DAY_MS, MINUTE_MS } from '@league/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

/** Raise this when a reply changes shape. The stored copies are then dropped and fetched again. */
const CACHE_VERSION = '1';

// A timer holds 24 days at most.
const KEPT_FOR_MS = 21 * DAY_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: MINUTE_MS / 2,
        gcTime: KEPT_FOR_MS,
        // Covers a lost event stream.
        refetchInterval: MINUTE_MS,
        retry: (failures, error) => error instanceof Unreachable && failures < 1,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** One cache is stored, marked with its account. Opening it as anyone else deletes it. */
export function storedCacheOf(
  userId: string | null,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'cache' }),
    buster: `${CACHE_VERSION}:${userId ?? 'signed out'}`,
    maxAge: KEPT_FOR_MS,
    // By default a read whose last refresh failed is left out, just when it is needed most.
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  };
}
