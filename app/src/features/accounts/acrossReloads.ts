import type { StateStorage } from 'zustand/middleware';

/** A phone app is never reloaded, so it has nothing to keep. */
export function acrossReloads(): StateStorage {
  return { getItem: () => null, setItem: () => undefined, removeItem: () => undefined };
}
