import { PortalProvider } from '@gorhom/portal';
import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useCurrentMembership } from '../features/clubs/currentClub';
import { useOpenHeldInvite } from '../features/invites/heldInvite';
import { useDeviceRegistration } from '../features/notifications/useDeviceRegistration';
import { useNotificationTaps } from '../features/notifications/useNotificationTaps';
import { QueueBanner } from '../features/results/QueueBanner';
import { BannerContext } from '../ui';
import { useStage } from './useStage';

const BANNER = <QueueBanner />;

interface Props {
  state: { routeNames: string[] };
  navigation: { dispatch: (action: NavigationAction) => void };
  children: ReactNode;
}

/** Hosts the sheets, and goes back to the first screen when the club or the stage changes. */
export function StackLayout({ state, navigation, children }: Props): ReactNode {
  const place = [useStage(), useCurrentMembership()?.club.id].join();
  const lastPlace = useRef(place);
  const [firstScreen] = state.routeNames;

  useEffect(() => {
    if (lastPlace.current === place || !firstScreen) return;
    lastPlace.current = place;
    navigation.dispatch(CommonActions.reset({ routes: [{ name: firstScreen }] }));
  }, [place, firstScreen, navigation]);

  // After the reset above, which would otherwise close what a tap has just opened.
  useNotificationTaps(state.routeNames, navigation);
  useDeviceRegistration();
  useOpenHeldInvite(navigation.dispatch);

  return (
    <PortalProvider>
      <BannerContext value={BANNER}>{children}</BannerContext>
    </PortalProvider>
  );
}
