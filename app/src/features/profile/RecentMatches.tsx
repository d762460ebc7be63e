import type { Match } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, itemsOf, Loaded, Notice, Section, type PagedRead } from '../../ui';
import { MatchCard } from '../matches/MatchCard';
import { NO_RESULTS } from '../matches/noResults';

// Few enough that the settings under them stay within a swipe.
const SHOWN = 2;

interface Props {
  memberId: string;
  read: PagedRead<Match>;
}

export function RecentMatches({ memberId: id, read }: Props): ReactNode {
  const navigation = useNavigation();
  const matches = itemsOf(read.data);

  return (
    <Section
      title="Match history"
      action={
        matches.length > SHOWN && (
          <Button
            compact
            kind="plain"
            label="See all"
            spokenLabel="See all your matches"
            onPress={() => navigation.navigate('Player', { id })}
          />
        )
      }
    >
      <Loaded read={read}>
        {() =>
          matches.length === 0 ? (
            <Notice {...NO_RESULTS} />
          ) : (
            matches
              .slice(0, SHOWN)
              .map((match) => <MatchCard key={match.id} match={match} withCompetition />)
          )
        }
      </Loaded>
    </Section>
  );
}
