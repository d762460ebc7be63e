import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAccount } from '../features/accounts/useAccount';
import { useSession } from '../features/accounts/useSession';
import { CurrentMembershipContext } from '../features/clubs/currentClub';
import { useFaultReports } from '../features/crashes/useFaultReports';
import { codeIn } from '../features/invites/codeIn';
import { PictureAccessProvider } from '../features/photos/PictureAccessProvider';
import { PhotoQueueProvider } from '../features/photos/queue/PhotoQueueProvider';
import { column, NotLoaded, space, useIsDark, useTheme } from '../ui';
import { RootStack } from './RootStack';
import { stageOf } from './useStage';

const Navigator = createStaticNavigation(RootStack);

export function Navigation(): ReactNode {
  const { ground } = useTheme();
  const dark = useIsDark();
  // A new theme would draw every navigator again.
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: ground } }),
    [dark, ground],
  );
  const account = useAccount();
  const isSignedIn = useSession(({ token }) => token !== null);
  const clubId = useSession((session) => session.clubId);
  useFaultReports();

  if (useIsRestoring()) return null;
  if (isSignedIn && !account.data) {
    return (
      <SafeAreaView style={[column, { padding: space.lg }]}>
        <NotLoaded read={account} />
      </SafeAreaView>
    );
  }

  const memberships = account.data?.memberships ?? [];
  const current =
    memberships.find(({ club }) => club.id === clubId) ??
    memberships.find(({ status }) => status === 'active') ??
    memberships[0];
  const hasTabs = stageOf(isSignedIn, current) === 'inClub';
  return (
    <CurrentMembershipContext value={current}>
      <PictureAccessProvider>
        <PhotoQueueProvider>
          <Navigator
            theme={theme}
            linking={{
              enabled: 'auto',
              prefixes: ['racketleague://'],
              // An invite has to outlast signing up, so `holdInviteLinks` takes those.
              filter: (url) => !codeIn(url),
              // A link is ignored if the screen that goes under it is out of reach.
              config: { initialRouteName: hasTabs ? 'Tabs' : undefined },
            }}
            documentTitle={{ formatter: () => current?.club.name ?? 'Racket League' }}
          />
        </PhotoQueueProvider>
      </PictureAccessProvider>
    </CurrentMembershipContext>
  );
}
