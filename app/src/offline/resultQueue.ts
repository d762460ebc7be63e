import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { dropStoredCache } from './cache';
import { parseQueuedResult, QUEUE_VERSION, type QueuedResult } from './queuedResult';

export interface ResultQueue {
  /** Oldest first. */
  unsent: QueuedResult[];
  refused: QueuedResult[];
  /** How many stored entries this release can't read. They stay until the player discards them. */
  unreadable: number;
  /** It is on disk before it is on screen or sent, and replaces any unsent one for its match. */
  add: (result: Pick<QueuedResult, 'clubId' | 'match' | 'entry'>) => Promise<void>;
  /** Stores a change to a result, such as its refusal. */
  save: (result: QueuedResult) => Promise<void>;
  remove: (result: QueuedResult) => Promise<void>;
  removeUnreadable: () => Promise<void>;
  /** Reads the disk again, which another browser tab may have changed. */
  reload: () => Promise<void>;
}

export type ResultQueueStore = StoreApi<ResultQueue>;

const PREFIX = 'queued-result:';

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function readOne(key: string): Promise<QueuedResult | null> {
  return AsyncStorage.getItem(key).then(parseQueuedResult, () => null);
}

async function readStored(prefix: string): Promise<(QueuedResult | null)[]> {
  return Promise.all((await keysUnder(prefix)).map(readOne));
}

/** Of every account that has used this phone. */
export async function countUnsentResults(): Promise<number> {
  return (await readStored(PREFIX)).filter((result) => result && !result.refusal).length;
}

function isCorrectedBy(later: QueuedResult, { match, queuedAt }: QueuedResult): boolean {
  return match.id === later.match.id && queuedAt < later.queuedAt;
}

export function createResultQueue(userId: string | null): ResultQueueStore {
  // A key for each result, so that two browser tabs never overwrite each other's.
  const prefix = `${PREFIX}${userId ?? ''}:`;
  const keyOf = ({ entry }: QueuedResult): string => prefix + entry.entryId;
  let lastRead = Promise.resolve();

  async function read(): Promise<void> {
    const stored = await readStored(prefix);
    const readable = stored
      .filter((result) => result !== null)
      .sort((one, other) => one.queuedAt - other.queuedAt);
    store.setState(({ unsent, refused }) => ({
      unsent: replaceEqualDeep(
        unsent,
        readable.filter(({ refusal }) => !refusal),
      ),
      refused: replaceEqualDeep(
        refused,
        readable.filter(({ refusal }) => refusal),
      ),
      unreadable: stored.length - readable.length,
    }));
  }

  // In turn, so that an earlier read never lands on top of a later one.
  const reload = (): Promise<void> => (lastRead = lastRead.then(read, read));

  const store: ResultQueueStore = createStore<ResultQueue>(() => ({
    unsent: [],
    refused: [],
    unreadable: 0,
    reload,
    add(result) {
      const { unsent, save } = store.getState();
      // A phone's clock can go back, and a correction must still come after what it corrects.
      const queuedAt = Math.max(Date.now(), (unsent.at(-1)?.queuedAt ?? 0) + 1);
      return save({ ...result, version: QUEUE_VERSION, queuedAt, refusal: null });
    },
    async save(result) {
      const write = (): Promise<void> =>
        AsyncStorage.setItem(keyOf(result), JSON.stringify(result));
      // When storage is full the cache gives way, because it can be fetched again.
      await write().catch(() => dropStoredCache().then(write));
      // A mistyped score that was sent ahead of its correction could start a dispute.
      for (const earlier of store.getState().unsent) {
        if (isCorrectedBy(result, earlier)) await AsyncStorage.removeItem(keyOf(earlier));
      }
      await reload();
    },
    async remove(result) {
      await AsyncStorage.removeItem(keyOf(result));
      await reload();
    },
    async removeUnreadable() {
      for (const key of await keysUnder(prefix)) {
        if (!(await readOne(key))) await AsyncStorage.removeItem(key);
      }
      await reload();
    },
  }));
  void reload();
  return store;
}
