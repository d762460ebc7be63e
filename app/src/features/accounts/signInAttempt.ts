import type { NewSession } from '@league/contract';
import { create } from 'zustand';
import { useServices } from '../../services';
import { nameThisDevice } from '../sessions/nameThisDevice';
import { useSession } from './useSession';

/** Carried between the sign-in screens here, so that it never shows in a browser's address. */
export const useSignInAttempt = create(() => ({ email: '', codeId: '' }));

export function useFinishSignIn(): (session: NewSession) => void {
  const { call } = useServices();
  const start = useSession((session) => session.start);
  return (session) => {
    start(session);
    nameThisDevice(call);
    useSignInAttempt.setState(useSignInAttempt.getInitialState());
  };
}
