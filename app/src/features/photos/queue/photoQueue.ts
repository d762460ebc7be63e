import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { deleteFile, keepFile, readFile } from './photoFiles';
import { parseQueuedPhoto, QUEUE_VERSION, type QueuedPhoto } from './queuedPhoto';

type NewPhoto = Pick<QueuedPhoto, 'uploadId' | 'clubId' | 'matchId'>;

export interface PhotoQueue {
  /** Oldest first. */
  photos: QueuedPhoto[];
  /** It is on disk before it is on screen or sent, and replaces any other of the same thing. */
  add: (photo: NewPhoto, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Undefined once another browser tab has sent it. */
  bytesOf: (photo: QueuedPhoto) => Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** Null puts it back among those to send. */
  setFailure: (photo: QueuedPhoto, failure: string | null) => Promise<void>;
  remove: (photo: QueuedPhoto) => Promise<void>;
}

export type PhotoQueueStore = StoreApi<PhotoQueue>;

export function createPhotoQueue(userId: string | null): PhotoQueueStore {
  const prefix = `queued-photo:${userId ?? ''}:`;
  const shown = new Map<string, QueuedPhoto>();

  function show(added: QueuedPhoto[]): void {
    for (const photo of added) shown.set(photo.uploadId, photo);
    store.setState({
      photos: [...shown.values()].sort((one, other) => one.queuedAt - other.queuedAt),
    });
  }

  async function save(photo: QueuedPhoto): Promise<void> {
    await AsyncStorage.setItem(prefix + photo.uploadId, JSON.stringify(photo));
    show([photo]);
  }

  // The file goes first. An entry without one is dropped, but a file without one would stay.
  async function remove({ uploadId }: QueuedPhoto): Promise<void> {
    await deleteFile(uploadId);
    await AsyncStorage.removeItem(prefix + uploadId);
    shown.delete(uploadId);
    show([]);
  }

  async function restore(): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    show((await AsyncStorage.multiGet(keys)).flatMap(([, json]) => parseQueuedPhoto(json) ?? []));
  }

  const store = createStore<PhotoQueue>(() => ({
    photos: [],
    async add(photo, bytes) {
      const replaced = [...shown.values()].filter(
        ({ clubId, matchId }) => clubId === photo.clubId && matchId === photo.matchId,
      );
      await keepFile(photo.uploadId, bytes);
      await save({ ...photo, version: QUEUE_VERSION, queuedAt: Date.now(), failure: null });
      await Promise.all(replaced.map(remove));
    },
    bytesOf: ({ uploadId }) => readFile(uploadId),
    async setFailure(photo, failure) {
      if (shown.has(photo.uploadId)) await save({ ...photo, failure });
    },
    remove,
  }));
  void restore();
  return store;
}
