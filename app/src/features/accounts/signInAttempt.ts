import type { NewSession } from '@league/contract';
import { create } from 'zustand';
import { useSession } from './useSession';

/** Carried between the sign-in screens here, so that it never shows in a browser's address. */
export const useSignInAttempt = create(() => ({ email: '', codeId: '' }));

export function useFinishSignIn(): (session: NewSession) => void {
  const start = useSession((session) => session.start);
  return (session) => {
    start(session);
    useSignInAttempt.setState(useSignInAttempt.getInitialState());
  };
}
