import { useQuery } from '@tanstack/react-query';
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

/** Undefined until the phone has answered. It is asked again on each return to the app. */
export function useHasBiometrics(): boolean | undefined {
  const { isAvailable } = useServices().ports.biometrics;
  return useQuery({ queryKey: ['biometrics'], queryFn: isAvailable, staleTime: 0 }).data;
}
