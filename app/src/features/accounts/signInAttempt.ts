import type { NewSession } from '@league/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useServices } from '../../services';
import { nameThisDevice } from '../sessions/nameThisDevice';
import { acrossReloads } from './acrossReloads';
import { useSession } from './useSession';

/**
 * Carried between the sign-in screens here, so that it never shows in a browser's address. It is
 * stored, since a browser may reload its page while someone fetches their email.
 */
export const useSignInAttempt = create(
  persist(() => ({ email: '', codeId: '' }), {
    name: 'sign-in-attempt',
    storage: createJSONStorage(acrossReloads),
  }),
);

export function useFinishSignIn(): (session: NewSession) => void {
  const { call } = useServices();
  const start = useSession((session) => session.start);
  return (session) => {
    start(session);
    nameThisDevice(call);
    useSignInAttempt.setState(useSignInAttempt.getInitialState());
  };
}
