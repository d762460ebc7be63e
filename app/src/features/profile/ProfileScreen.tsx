import { api } from '@league/contract';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { Loaded, RowGroup, Screen, Section } from '../../ui';
import { AccountRows } from '../accounts/AccountRows';
import { useMembership } from '../clubs/currentClub';
import { SwitchClubRow } from '../clubs/SwitchClubRow';
import { LockToggle } from '../lock/LockToggle';
import { NotificationsSetting } from '../notifications/NotificationsSetting';
import { PhotoRows } from '../photos/PhotoRows';
import { ProfilePhoto } from '../photos/ProfilePhoto';
import { EditNameButton } from './EditNameButton';
import { PlayerSummary } from './PlayerSummary';
import { RecentMatches } from './RecentMatches';

export function ProfileScreen(): ReactNode {
  const { id } = useMembership();
  return (
    <Screen title="Profile" refreshable>
      <Loaded read={useRead(api.getPlayer, { id })}>
        {(player) => (
          <>
            <PlayerSummary
              player={player}
              photo={<ProfilePhoto name={player.name} />}
              action={<EditNameButton name={player.name} />}
            />
            <RecentMatches memberId={id} />
          </>
        )}
      </Loaded>
      <Section title="Settings">
        <RowGroup>
          <SwitchClubRow />
        </RowGroup>
        <LockToggle />
        <NotificationsSetting />
        <PhotoRows />
        <AccountRows />
      </Section>
    </Screen>
  );
}
