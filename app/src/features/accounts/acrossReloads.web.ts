import type { StateStorage } from 'zustand/middleware';

export function acrossReloads(): StateStorage {
  return sessionStorage;
}
