import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useCurrentMembership } from '../features/clubs/currentClub';
import { useForgetLostClubs } from '../features/clubs/useForgetLostClubs';
import { useOpenHeldInvite } from '../features/invites/heldInvite';
import { useDeviceRegistration } from '../features/notifications/useDeviceRegistration';
import { useNotificationTaps } from '../features/notifications/useNotificationTaps';
import { useFollowDeletion } from '../features/profile/deletionErrand';
import { QueueBanner } from '../features/results/QueueBanner';
import { BannerContext, SheetHost } from '../ui';
import { useStage } from './useStage';

const BANNER = <QueueBanner />;

interface Props {
  state: { routeNames: string[] };
  navigation: { dispatch: (action: NavigationAction) => void };
  children: ReactNode;
}

/** Hosts the sheets, and goes back to the first screen when the club or the stage changes. */
export function StackLayout({ state, navigation, children }: Props): ReactNode {
  const clubId = useCurrentMembership()?.club.id;
  const place = [useStage(), clubId].join();
  const lastPlace = useRef(place);
  const [firstScreen] = state.routeNames;

  useEffect(() => {
    if (lastPlace.current === place || !firstScreen) return;
    lastPlace.current = place;
    navigation.dispatch(CommonActions.reset({ routes: [{ name: firstScreen }] }));
  }, [place, firstScreen, navigation]);
  useForgetLostClubs();

  // After the reset above, which would otherwise close what a tap has just opened.
  useNotificationTaps(state.routeNames, navigation);
  useDeviceRegistration();
  useOpenHeldInvite(navigation.dispatch);
  useFollowDeletion(navigation.dispatch);

  return (
    // A sheet outlives its screen by one render. The key keeps it from outliving the last club.
    <SheetHost key={clubId ? 'club' : 'none'}>
      <BannerContext value={BANNER}>{children}</BannerContext>
    </SheetHost>
  );
}
