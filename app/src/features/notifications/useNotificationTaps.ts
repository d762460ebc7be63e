import type { Account, Notification } from '@league/contract';
import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { refreshReads } from '../../api';
import { useServices } from '../../services';
import { useAccount } from '../accounts/useAccount';
import { useSession } from '../accounts/useSession';
import { useCurrentMembership } from '../clubs/currentClub';
import { DESTINATIONS, isKnownSubject } from './destinations';

type Subject = Notification['data'];

/** Opens what a tapped notification is about, as soon as its club is the open one. */
export function useNotificationTaps(
  reachableScreens: readonly string[],
  navigation: { dispatch: (action: NavigationAction) => void },
): void {
  const tapped = useTappedSubject();
  const clubId = useCurrentMembership()?.club.id;
  const opened = useRef<Subject>(null);

  useEffect(() => {
    if (!tapped || tapped === opened.current || tapped.clubId !== clubId) return;
    opened.current = tapped;
    const destination = DESTINATIONS[tapped.type](tapped.id);
    navigation.dispatch(
      destination && reachableScreens.includes(destination.screen)
        ? StackActions.push(destination.screen, destination.params)
        : CommonActions.reset({ routes: reachableScreens.slice(0, 1).map((name) => ({ name })) }),
    );
  }, [tapped, clubId, reachableScreens, navigation]);
}

/** The last tap that concerns one of this person's clubs. It switches to that club. */
function useTappedSubject(): Subject | null {
  const { ports, session } = useServices();
  const queryClient = useQueryClient();
  const account = useAccount();
  const isSignedIn = useSession(({ token }) => token !== null);
  const [tapped, setTapped] = useState<Subject | null>(null);

  const follow = useEffectEvent(async (data: unknown) => {
    if (!isKnownSubject(data)) return;
    const hasClub = (known?: Account): boolean =>
      known?.memberships.some(({ club }) => club.id === data.clubId) ?? false;
    if (!hasClub(account.data) && !hasClub((await account.refetch()).data)) return;

    // The notification is news, so what the phone holds is out of date.
    void refreshReads(queryClient);
    session.getState().chooseClub(data.clubId);
    setTapped(data);
  });

  useEffect(
    () => (isSignedIn ? ports.push.onTap((data) => void follow(data)) : undefined),
    [ports, isSignedIn],
  );
  return tapped;
}
