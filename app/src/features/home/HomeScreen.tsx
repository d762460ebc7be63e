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
import { CourtCalls, HomeNights } from '../nights/HomeNights';
import { QueuedPhotos } from '../photos/QueuedPhotos';
import { QueuedResults } from '../results/QueuedResults';
import { SponsorStrip } from '../sponsors/SponsorStrip';
import { InactiveNotice } from '../subscription/InactiveNotice';
import { AdminPrompts } from './AdminPrompts';
import { FirstSteps } from './FirstSteps';
import { ResultsToConfirm, WaitingOnOthers } from './UnsettledResults';
import { UpcomingFixtures } from './UpcomingFixtures';

/** What needs doing comes first, and what is only good to know comes last. */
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
            {admin && <FirstSteps {...admin} />}
            <CourtCalls nights={nights} />
            <HomeAnnouncements {...announcements} />
            <UpcomingFixtures
              fixtures={fixtures}
              brief={unsettled.some(({ can }) => can.confirm)}
            />
            <ResultsToConfirm matches={unsettled} />
            <TimesToAgree fixtures={fixtures} />
            {admin && <AdminPrompts summary={admin} />}
            <LadderPrompts ladders={ladders} />
            <HomeNights nights={nights} />
            <WaitingOnOthers matches={unsettled} />
            {fixtures.length + unsettled.length > 0 && (
              <NotificationsOffer reason="Hear when you have a result to confirm, a challenge or club news." />
            )}
            <SponsorStrip />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
