import { Unreachable } from '@league/contract';
import { MINUTE_MS } from '@league/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { SessionStore } from '../features/accounts/sessionStore';
import { useConnection } from './connection';
import { fitCache, KEPT_FOR_MS } from './fitCache';

/** Raise this when a reply changes shape. The stored copies are then dropped and fetched again. */
const CACHE_VERSION = '1';
const KEY = 'cache';
const SAVE_EVERY_MS = 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: MINUTE_MS / 2,
        gcTime: KEPT_FOR_MS,
        refetchInterval: () => (useConnection.getState().isStreaming ? MINUTE_MS : MINUTE_MS / 4),
        retry: (failures, error) => error instanceof Unreachable && failures < 1,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function dropStoredCache(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}

/** One cache is stored, marked with its account. Opening it as anyone else deletes it. */
export function storedCacheOf(
  userId: string | null,
  session: SessionStore,
  throttleTime = SAVE_EVERY_MS,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: () => AsyncStorage.getItem(KEY),
    removeItem: dropStoredCache,
    async setItem(key: string, json: string): Promise<void> {
      // Writes are throttled, so the last one can come after its account has signed out.
      if (userId && userId === session.getState().userId) await AsyncStorage.setItem(key, json);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: KEY,
      serialize: fitCache,
      throttleTime,
    }),
    buster: `${CACHE_VERSION}:${userId ?? 'signed out'}`,
    maxAge: KEPT_FOR_MS,
    // By default a read whose last refresh failed is left out, just when it is needed most.
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  };
}

/** An app that leaves the front may be ended before its next regular save. */
export function saveOnLeaving(
  queryClient: QueryClient,
  userId: string | null,
  session: SessionStore,
): () => void {
  const unthrottled = { queryClient, ...storedCacheOf(userId, session, 0) };
  return focusManager.subscribe((isInFront) => {
    if (!isInFront) void persistQueryClientSave(unthrottled);
  });
}
