import { api } from '@league/contract';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { Loaded, Screen } from '../../ui';
import { useAccount } from '../accounts/useAccount';
import { useMembership } from '../clubs/currentClub';
import { ProfilePhoto } from '../photos/ProfilePhoto';
import { EditNameButton } from './EditNameButton';
import { PlayerRecord } from './PlayerRecord';
import { PlayerSummary } from './PlayerSummary';
import { ProfileSettings } from './ProfileSettings';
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
      <ProfileSettings />
    </Screen>
  );
}
