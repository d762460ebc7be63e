import { api } from '@league/contract';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { Loaded, Screen } from '../../ui';
import { HomeAnnouncements } from '../announcements/HomeAnnouncements';
import { TimesToAgree } from '../arranging/TimesToAgree';
import { ClubSwitcher } from '../clubs/ClubSwitcher';
import { useClub } from '../clubs/currentClub';
import { LadderPrompts } from '../ladders/LadderPrompts';
import { NotificationsOffer } from '../notifications/NotificationsOffer';
import { ScanInviteButton } from '../invites/ScanInviteButton';
import { HomeNights } from '../nights/HomeNights';
import { QueuedPhotos } from '../photos/QueuedPhotos';
import { QueuedResults } from '../results/QueuedResults';
import { SponsorStrip } from '../sponsors/SponsorStrip';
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
      <QueuedPhotos />
      <Loaded read={home}>
        {({ admin, announcements, fixtures, ladders, nights, unsettled }) => (
          <>
            <HomeNights nights={nights} />
            {admin && <AdminPrompts summary={admin} />}
            <HomeAnnouncements {...announcements} />
            <TimesToAgree fixtures={fixtures} />
            <UpcomingFixtures fixtures={fixtures} />
            <UnsettledResults matches={unsettled} />
            <LadderPrompts ladders={ladders} />
            {fixtures.length + unsettled.length > 0 && (
              <NotificationsOffer reason="Hear when you have a result to confirm, a challenge or club news." />
            )}
          </>
        )}
      </Loaded>
      <SponsorStrip />
    </Screen>
  );
}
