import { MINUTE_MS } from '@league/rules';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SecureStorage } from '../../ports/secureStorage';
import type { SessionStore } from '../accounts/sessionStore';

export const MINUTES_AWAY = 5;
export const MOST_FAILURES = 3;

export interface Lock {
  /** False until secure storage has been read. */
  isRestored: boolean;
  /** This phone's own record that the lock is on, so that it holds with no connection. */
  isArmed: boolean;
  /** The person has shown who they are since launch, and has not been away for long. */
  isVerified: boolean;
  failures: number;
  /** When the app went into the background, while it is there. */
  leftAt: number | null;
  setArmed: (isArmed: boolean) => void;
  pass: () => void;
  fail: () => void;
  leave: (now: number) => void;
  comeBack: (now: number) => void;
}

export type LockStore = StoreApi<Lock>;

/** Kept beside the session: iOS keeps the keychain through a reinstall, and nothing else. */
export function createLockStore(secureStorage: SecureStorage, session: SessionStore): LockStore {
  const store: LockStore = createStore<Lock>()(
    persist(
      (set) => ({
        isRestored: false,
        isArmed: false,
        isVerified: false,
        failures: 0,
        leftAt: null,
        setArmed: (isArmed) => void set({ isArmed, isVerified: true }),
        pass: () => void set({ isVerified: true, failures: 0 }),
        fail: () => void set(({ failures }) => ({ failures: failures + 1 })),
        leave: (now) => void set(({ leftAt }) => ({ leftAt: leftAt ?? now })),
        comeBack: (now) =>
          void set(({ leftAt, isVerified }) => ({
            leftAt: null,
            isVerified: isVerified && isBrief(now - (leftAt ?? now)),
          })),
      }),
      {
        name: 'lock',
        storage: createJSONStorage(() => secureStorage),
        partialize: ({ isArmed, failures }) => ({ isArmed, failures }),
        // A record that can't be read may have said that the lock is on.
        onRehydrateStorage: () => (restored) =>
          store.setState({ isRestored: true, isArmed: restored?.isArmed ?? true }),
      },
    ),
  );

  session.subscribe(({ token }, before) => {
    const isFreshSignIn = before.isRestored && token !== null && token !== before.token;
    if (isFreshSignIn) store.setState({ isArmed: false, failures: 0, leftAt: null });
  });
  return store;
}

/** Less than nothing means that the phone's clock was put back. */
function isBrief(awayMs: number): boolean {
  return awayMs >= 0 && awayMs < MINUTES_AWAY * MINUTE_MS;
}
