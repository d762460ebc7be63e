import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../ui';
import { MatchArrangement } from '../arranging/MatchArrangement';
import { MatchContacts } from '../contacts/MatchContacts';
import { ChallengeActions } from '../ladders/ChallengeActions';
import { MatchPhotos } from '../photos/MatchPhotos';
import { RatingsInMatch } from '../ratings/RatingsInMatch';
import { ResultActions } from '../results/ResultActions';
import { MatchEvents } from './MatchEvents';
import { MatchSummary } from './MatchSummary';
import { useMatch } from './useMatch';

export function MatchScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const read = useMatch(route.params.id);
  return (
    <Screen title="Match" subtitle={read.data?.match.competition.name} refreshable>
      <Loaded read={read}>
        {({ match, events }) => (
          <>
            <MatchSummary match={match} />
            <ResultActions match={match} />
            <MatchArrangement match={match} />
            <MatchContacts match={match} />
            <ChallengeActions match={match} />
            <RatingsInMatch match={match} />
            <MatchPhotos matchId={match.id} />
            <MatchEvents match={match} events={events} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
