import { api } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { Loaded, Screen, Together } from '../../ui';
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
  const { id } = route.params;
  const read = useMatch(id);
  const isToArrange = Boolean(read.data?.match.arrangement);
  const contacts = useRead(api.listContacts, { id }, { enabled: isToArrange });
  const ratings = useRead(api.getMatchRatings, { id });
  const photos = useRead(api.listMatchPhotos, { id });

  return (
    <Screen title="Match" subtitle={read.data?.match.competition.name} refreshable>
      <Loaded read={read}>
        {({ match, events }) => (
          <>
            <MatchSummary match={match} />
            <ResultActions match={match} />
            <MatchArrangement match={match} />
            <ChallengeActions match={match} />
            <Together reads={[contacts, ratings, photos]}>
              {isToArrange && contacts.data && <MatchContacts {...contacts.data} />}
              {ratings.data && <RatingsInMatch match={match} {...ratings.data} />}
              <MatchPhotos matchId={id} {...photos.data} />
              <MatchEvents match={match} events={events} />
            </Together>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
