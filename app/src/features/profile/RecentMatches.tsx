import { api } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { Button, itemsOf, Loaded, Notice, Section } from '../../ui';
import { MatchCard } from '../matches/MatchCard';
import { NO_RESULTS } from '../matches/noResults';

// Few enough that the settings under them stay within a swipe.
const SHOWN = 2;

export function RecentMatches({ memberId: id }: { memberId: string }): ReactNode {
  const navigation = useNavigation();
  const read = usePagedRead(api.listPlayerMatches, { id });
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
