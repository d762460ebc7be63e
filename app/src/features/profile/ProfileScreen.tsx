import type { ReactNode } from 'react';
import { Loaded, Screen, Together } from '../../ui';
import { useAccount } from '../accounts/useAccount';
import { useMembership } from '../clubs/currentClub';
import { ProfilePhoto } from '../photos/ProfilePhoto';
import { EditNameButton } from './EditNameButton';
import { PlayerRecord } from './PlayerRecord';
import { PlayerSummary } from './PlayerSummary';
import { ProfileSettings } from './ProfileSettings';
import { RecentMatches } from './RecentMatches';
import { usePlayer } from './usePlayer';

export function ProfileScreen(): ReactNode {
  const { id, role } = useMembership();
  const name = useAccount().data?.user.displayName ?? '';
  const { player, form, matches } = usePlayer(id);

  return (
    <Screen title="Profile" refreshable>
      <Together reads={[player, form, matches]}>
        <PlayerSummary
          player={{ name, standing: role }}
          photo={<ProfilePhoto name={name} />}
          action={<EditNameButton name={name} />}
        >
          <Loaded read={player}>
            {(loaded) => <PlayerRecord player={loaded} form={form.data?.sports} />}
          </Loaded>
        </PlayerSummary>
        {player.data && <RecentMatches memberId={id} read={matches} />}
        <ProfileSettings />
      </Together>
    </Screen>
  );
}
