import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services';
import { useSession } from '../accounts/useSession';
import type { Lock } from './lockStore';

export function useLock<Slice>(select: (lock: Lock) => Slice): Slice {
  return useStore(useServices().lock, select);
}

export function useIsArmed(): boolean {
  const hasAccount = useSession(({ userId }) => userId !== null);
  return useLock(({ isArmed }) => isArmed) && hasAccount;
}

export function useIsLocked(): boolean {
  const isVerified = useLock((lock) => lock.isVerified);
  return useIsArmed() && !isVerified;
}

/**
 * Undefined until the phone has answered. It is asked again on each return to the app. This is not
 * a query, because a stored "yes" would arm the lock on a phone that can no longer open it.
 */
export function useHasBiometrics(): boolean | undefined {
  const { isAvailable } = useServices().ports.biometrics;
  const [answer, setAnswer] = useState<boolean>();

  useEffect(() => {
    const ask = (): void => void isAvailable().then(setAnswer);
    ask();
    return focusManager.subscribe(ask);
  }, [isAvailable]);
  return answer;
}
