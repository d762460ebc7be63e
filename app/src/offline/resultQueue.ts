import type { Match, ResultEntry } from '@league/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';

/** Stored on the phone, so every later release must be able to read it. */
export interface QueuedResult {
  version: 1;
  clubId: string;
  queuedAt: number;
  /** Enough to show the result even if the match is gone by the time that it is sent. */
  match: Pick<Match, 'id' | 'competition' | 'sideA' | 'sideB' | 'mySide'>;
  entry: ResultEntry;
  /** Why the server said no. The result then stays until the player dismisses it. */
  refusal: string | null;
}

export interface ResultQueue {
  /** Oldest first. */
  results: QueuedResult[];
  /** Adds or replaces a result. It is on disk before it is on screen or sent. */
  save: (result: QueuedResult) => Promise<void>;
  remove: (result: QueuedResult) => Promise<void>;
}

export type ResultQueueStore = StoreApi<ResultQueue>;

export function createResultQueue(userId: string | null): ResultQueueStore {
  // A key for each result, so that two browser tabs never overwrite each other's.
  const prefix = `queued-result:${userId ?? ''}:`;
  const keyOf = ({ entry }: QueuedResult): string => prefix + entry.entryId;

  function show(added: QueuedResult[], removed = added): void {
    const keys = new Set(removed.map(keyOf));
    store.setState(({ results }) => ({
      results: [...results.filter((result) => !keys.has(keyOf(result))), ...added].sort(
        (one, other) => one.queuedAt - other.queuedAt,
      ),
    }));
  }

  async function restore(): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const stored = await AsyncStorage.multiGet(keys);
    show(stored.flatMap(([, json]) => (json ? [JSON.parse(json) as QueuedResult] : [])));
  }

  const store = createStore<ResultQueue>(() => ({
    results: [],
    async save(result) {
      await AsyncStorage.setItem(keyOf(result), JSON.stringify(result));
      show([result]);
    },
    async remove(result) {
      await AsyncStorage.removeItem(keyOf(result));
      show([], [result]);
    },
  }));
  void restore();
  return store;
}
