import { api } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePagedRead, useRead } from '../../api';
import { Loaded, PagedList, Screen, Section } from '../../ui';
import { MatchCard } from '../matches/MatchCard';
import { NO_RESULTS } from '../matches/noResults';
import { RemoveGuestButton } from '../nights/RemoveGuestButton';
import { PlayerPhoto } from '../photos/PlayerPhoto';
import { PlayerRecord } from './PlayerRecord';
import { PlayerSummary } from './PlayerSummary';

export function PlayerScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const matches = usePagedRead(api.listPlayerMatches, { id });
  return (
    <Screen title="Player" fixed>
      <Loaded read={useRead(api.getPlayer, { id })}>
        {(player) => (
          <PagedList
            read={matches}
            header={
              <>
                <PlayerSummary player={player} photo={<PlayerPhoto player={player} />}>
                  <PlayerRecord player={player} />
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
    </Screen>
  );
}
