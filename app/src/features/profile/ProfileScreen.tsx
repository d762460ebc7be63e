import { api } from '@league/contract';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { Loaded, RowGroup, Screen, Section } from '../../ui';
import { AccountRows } from '../accounts/AccountRows';
import { useAccount } from '../accounts/useAccount';
import { ArrangingRows } from '../arranging/ArrangingRows';
import { AwayRow } from '../away/AwayRow';
import { useMembership } from '../clubs/currentClub';
import { SwitchClubRow } from '../clubs/SwitchClubRow';
import { LockToggle } from '../lock/LockToggle';
import { NotificationsSetting } from '../notifications/NotificationsSetting';
import { PhotoRows } from '../photos/PhotoRows';
import { ProfilePhoto } from '../photos/ProfilePhoto';
import { EditNameButton } from './EditNameButton';
import { PlayerRecord } from './PlayerRecord';
import { PlayerSummary } from './PlayerSummary';
import { RecentMatches } from './RecentMatches';

export function ProfileScreen(): ReactNode {
  const { id, role } = useMembership();
  const name = useAccount().data?.user.displayName ?? '';
  const player = useRead(api.getPlayer, { id });

  return (
    <Screen title="Profile" refreshable>
      <PlayerSummary
        player={{ name, standing: role }}
        photo={<ProfilePhoto name={name} />}
        action={<EditNameButton name={name} />}
      >
        <Loaded read={player}>{(loaded) => <PlayerRecord player={loaded} />}</Loaded>
      </PlayerSummary>
      {player.data && <RecentMatches memberId={id} />}
      <Section title="Settings">
        <RowGroup>
          <SwitchClubRow />
        </RowGroup>
        <AwayRow />
        <LockToggle />
        <NotificationsSetting />
        <ArrangingRows />
        <PhotoRows />
        <AccountRows />
      </Section>
    </Screen>
  );
}
