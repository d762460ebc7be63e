import type { Match } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { useResultQueue } from '../../offline/useResultQueue';
import { Button, Card, RowGroup, Section, Text } from '../../ui';
import { FixtureRow } from '../fixtures/FixtureRow';
import { AllFixturesButton } from './AllFixturesButton';

const SHOWN_AT_FIRST = 3;

export function UpcomingFixtures({ fixtures }: { fixtures: Match[] }): ReactNode {
  const [isUnfolded, setUnfolded] = useState(false);
  const queued = useResultQueue(({ results }) => results);
  const unplayed = fixtures.filter(
    ({ id }) => !queued.some(({ match, refusal }) => match.id === id && !refusal),
  );
  const shown = isUnfolded ? unplayed : unplayed.slice(0, SHOWN_AT_FIRST);

  const unfold = (
    <Button
      compact
      kind="plain"
      label={`Show ${unplayed.length - shown.length} more`}
      onPress={() => setUnfolded(true)}
    />
  );
  return (
    <Section title="Upcoming fixtures" action={shown.length < unplayed.length && unfold}>
      {shown.length === 0 ? (
        <Card>
          <Text colour="muted">Nothing to play just now. Your next matches appear here.</Text>
        </Card>
      ) : (
        <RowGroup>
          {shown.map((match) => (
            <FixtureRow key={match.id} match={match} withCompetition />
          ))}
        </RowGroup>
      )}
      {shown.length === unplayed.length && <AllFixturesButton />}
    </Section>
  );
}
