import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Loaded, PagedList, Screen, Section, Together } from '../../ui';
import { MatchCard } from '../matches/MatchCard';
import { NO_RESULTS } from '../matches/noResults';
import { RemoveGuestButton } from '../nights/RemoveGuestButton';
import { PlayerPhoto } from '../photos/PlayerPhoto';
import { PlayerRecord } from './PlayerRecord';
import { PlayerSummary } from './PlayerSummary';
import { usePlayer } from './usePlayer';

export function PlayerScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { player: profile, form, matches } = usePlayer(route.params.id);
  return (
    <Screen title="Player" fixed>
      <Together reads={[profile, form, matches]}>
        <Loaded read={profile}>
          {(player) => (
            <PagedList
              read={matches}
              header={
                <>
                  <PlayerSummary player={player} photo={<PlayerPhoto player={player} />}>
                    <PlayerRecord player={player} form={form.data?.sports} />
                  </PlayerSummary>
                  <RemoveGuestButton player={player} />
                  <Section title="Match history" />
                </>
              }
              empty={NO_RESULTS}
              renderItem={(match) => <MatchCard match={match} withCompetition />}
            />
          )}
        </Loaded>
      </Together>
    </Screen>
  );
}
