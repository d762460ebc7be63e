import { isSubscribed, type Membership } from '@league/contract';
import { useSession } from '../features/accounts/useSession';
import { useCurrentMembership } from '../features/clubs/currentClub';

/** Which set of screens a person can reach. */
export type Stage = 'signedOut' | 'noClub' | 'applying' | 'unsubscribed' | 'inClub';

export function useStage(): Stage {
  const isSignedIn = useSession(({ token }) => token !== null);
  return stageOf(isSignedIn, useCurrentMembership());
}

export function stageOf(isSignedIn: boolean, membership: Membership | undefined): Stage {
  if (!isSignedIn) return 'signedOut';
  if (!membership) return 'noClub';
  if (membership.status !== 'active') return 'applying';
  return membership.role === 'admin' && !isSubscribed(membership.club) ? 'unsubscribed' : 'inClub';
}

/** A navigator's `if`, for the screens of these stages. */
export function during(...stages: Stage[]): () => boolean {
  return function useIsDuring() {
    return stages.includes(useStage());
  };
}

export function useIsAdmin(): boolean {
  const role = useCurrentMembership()?.role;
  return useStage() !== 'signedOut' && role === 'admin';
}

export function useHasAdminTools(): boolean {
  const isAdmin = useIsAdmin();
  return useStage() === 'inClub' && isAdmin;
}
