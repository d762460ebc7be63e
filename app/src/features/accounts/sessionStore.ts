import type { NewSession } from '@league/contract';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SecureStorage } from '../../ports/secureStorage';

export interface Session {
  /** False until secure storage has been read. */
  isRestored: boolean;
  token: string | null;
  userId: string | null;
  /** The club last chosen. */
  clubId: string | null;
  start: (session: NewSession) => void;
  end: () => void;
  chooseClub: (clubId: string) => void;
}

export type SessionStore = StoreApi<Session>;

const SIGNED_OUT = { token: null, userId: null, clubId: null };

export function createSessionStore(secureStorage: SecureStorage): SessionStore {
  const store: SessionStore = createStore<Session>()(
    persist(
      (set) => ({
        ...SIGNED_OUT,
        isRestored: false,
        start: ({ token, account }) => void set({ token, userId: account.user.id }),
        end: () => void set(SIGNED_OUT),
        chooseClub: (clubId) => void set({ clubId }),
      }),
      {
        name: 'session',
        storage: createJSONStorage(() => secureStorage),
        partialize: ({ token, userId, clubId }) => ({ token, userId, clubId }),
        onRehydrateStorage: () => () => store.setState({ isRestored: true }),
      },
    ),
  );
  return store;
}
