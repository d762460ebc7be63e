import { api } from '@league/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { Card, Icon, Loaded, Row, Screen, Text } from '../../ui';
import { ClubSwitcher } from '../clubs/ClubSwitcher';
import { useClub } from '../clubs/currentClub';
import { ScanInviteButton } from '../invites/ScanInviteButton';
import { QueuedResults } from '../results/QueuedResults';
import { InactiveNotice } from '../subscription/InactiveNotice';
import { AdminPrompts } from './AdminPrompts';
import { UnsettledResults } from './UnsettledResults';
import { UpcomingFixtures } from './UpcomingFixtures';

export function HomeScreen(): ReactNode {
  const club = useClub();
  const home = useRead(api.getHome, { id: club.id });

  return (
    <Screen
      title={club.name}
      action={
        <>
          <ScanInviteButton />
          <ClubSwitcher />
        </>
      }
      refreshable
    >
      <InactiveNotice />
      <QueuedResults />
      <Loaded read={home}>
        {({ admin, fixtures, unsettled }) => (
          <>
            {admin && <AdminPrompts summary={admin} />}
            <Card>
              <Row>
                <Icon glyph={Megaphone} colour="muted" />
                <Text colour="muted">No announcements yet</Text>
              </Row>
            </Card>
            <UpcomingFixtures fixtures={fixtures} />
            <UnsettledResults matches={unsettled} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
