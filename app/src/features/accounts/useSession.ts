import { api } from '@league/contract';
import { useStore } from 'zustand';
import { useServices } from '../../services';
import type { Session } from './sessionStore';

export function useSession<Slice>(select: (session: Session) => Slice): Slice {
  return useStore(useServices().session, select);
}

/** Signs out on this phone at once, whether or not the server can be told. */
export function useSignOut(): () => void {
  const { call, session } = useServices();
  return () => {
    call(api.signOut, {}).catch(() => undefined);
    session.getState().end();
  };
}
